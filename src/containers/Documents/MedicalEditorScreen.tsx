import { View } from 'react-native';

import { CustomFieldsEditor } from '../../components/form/CustomFieldsEditor';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { EditorFrame, SaveFooter } from '../../components/record/EditorScreen';
import { RecordMenu } from '../../components/record/RecordMenu';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { BLOOD_TYPES, formatBloodType } from '../../core/documents/medicalText';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { t } from '../../i18n';
import { MEDICAL_CARD_ID } from '../../models/documents';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { MEDICAL_LISTS, medicalForm } from './medicalForm';
import { ContactsEditor, TextListEditor } from './MedicalListEditor';

const BLOOD_TYPE_OPTIONS = ['', ...BLOOD_TYPES].map(value => ({
  value,
  label: formatBloodType(value) || t('medical.notRecorded'),
}));

const ORGAN_DONOR_OPTIONS = (['unset', 'yes', 'no'] as const).map(value => ({
  value,
  label: t(`medical.organDonorOptions.${value}`),
}));

export function MedicalEditorScreen({
  navigation,
}: VaultScreenProps<'MedicalEditor'>) {
  const editor = useRecordEditor(medicalForm, {
    recordId: MEDICAL_CARD_ID,
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorFrame editor={editor}>
      <ScreenHeader
        title={t('medical.title')}
        leaveAction="close"
        onLeave={navigation.goBack}
      >
        <RecordMenu
          recordId={editor.isNew ? null : editor.recordId}
          name={t('medical.title')}
          flags={editor.formik.values}
          onFlagsChange={editor.applyChanges}
          onDeleted={editor.close}
        />
      </ScreenHeader>
      <ScrollContent hasFooter>
        <FormSelectField
          name="bloodType"
          label={t('medical.bloodType')}
          options={BLOOD_TYPE_OPTIONS}
        />
        <FormSelectField
          name="organDonor"
          label={t('medical.organDonor')}
          options={ORGAN_DONOR_OPTIONS}
        />
        {MEDICAL_LISTS.map(name => (
          <TextListEditor key={name} name={name} />
        ))}
        <ContactsEditor />
        <View>
          <SectionLabel>{t('medical.insurance')}</SectionLabel>
          <FormTextField
            name="provider"
            label={t('medical.provider')}
            autoCapitalize="words"
          />
        </View>
        <FormTextField
          name="policyNumber"
          label={t('medical.policyNumber')}
          isVerbatim
          autoCapitalize="characters"
          returnKeyType="done"
        />
        <CustomFieldsEditor />
      </ScrollContent>
      <SaveFooter editor={editor} />
    </EditorFrame>
  );
}
