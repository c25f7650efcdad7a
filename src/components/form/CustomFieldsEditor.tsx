import { useField } from 'formik';
import { useState } from 'react';

import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { MAX_CUSTOM_FIELD_COUNT } from '../../models/limits';
import type { CustomField } from '../../models/recordBase';
import { AddRow } from '../AddRow';
import { Group } from '../Group';
import { CustomFieldEditorRow } from './CustomFieldEditorRow';

export function CustomFieldsEditor() {
  const [{ value: fields }, , helpers] =
    useField<CustomField[]>('customFields');
  const { showToast } = useToast();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  // Part of each row's key: a removal shifts the rows, and must mask them again.
  const [removalCount, setRemovalCount] = useState(0);

  function addField() {
    if (fields.length >= MAX_CUSTOM_FIELD_COUNT) {
      const limit = MAX_CUSTOM_FIELD_COUNT;
      showToast(t('customFields.tooMany', { limit }), 'error');
      return;
    }
    setActiveIndex(fields.length);
    void helpers.setValue([...fields, { label: '', value: '', hidden: false }]);
  }

  function removeField(removedIndex: number) {
    setActiveIndex(null);
    setRemovalCount(removalCount + 1);
    void helpers.setValue(fields.filter((_, index) => index !== removedIndex));
  }

  return (
    <Group title={t('customFields.section')}>
      {fields.map((_, index) => (
        <CustomFieldEditorRow
          key={`${removalCount}.${index}`}
          index={index}
          isActive={index === activeIndex}
          onActivate={() => setActiveIndex(index)}
          onRemove={() => removeField(index)}
        />
      ))}
      <AddRow title={t('customFields.add')} onPress={addField} />
    </Group>
  );
}
