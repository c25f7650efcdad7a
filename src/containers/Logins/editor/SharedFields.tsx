import { CustomFieldsEditor } from '../../../components/form/CustomFieldsEditor';
import { FormTextField } from '../../../components/form/FormTextField';
import { PinToggleRow } from '../../../components/form/FormToggleRow';
import { FormPalettePicker } from '../../../components/form/PalettePicker';
import { Group } from '../../../components/Group';
import { t } from '../../../i18n';

/** The fields that end both the login editor and the API credential editor. */
export function SharedFields() {
  return (
    <>
      <FormTextField multiline name="notes" label={t('record.notes')} />
      <CustomFieldsEditor />
      <FormPalettePicker />
      <Group>
        <PinToggleRow />
      </Group>
    </>
  );
}
