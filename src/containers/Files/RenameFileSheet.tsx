import { Formik } from 'formik';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { createRequiredRule } from '../../components/form/formRules';
import { FormTextField } from '../../components/form/FormTextField';
import { Sheet } from '../../components/Sheet';
import { normalizeFileName } from '../../core/import/fileNames';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { DirectoryItem } from '../../models/files';
import { updateRecord } from '../../reducers/recordThunks';

const schema = object({ name: createRequiredRule(t('files.nameRequired')) });

interface RenameFileSheetProps {
  item: DirectoryItem;
  onClose(): void;
}

export function RenameFileSheet({ item, onClose }: RenameFileSheetProps) {
  const dispatch = useVaultDispatch();
  const { showError } = useToast();

  function saveName({ name }: { name: string }) {
    return dispatch(updateRecord(item, { name: normalizeFileName(name) })).then(
      onClose,
      showError,
    );
  }

  return (
    <Sheet title={t('files.rename')} onClose={onClose}>
      <Formik
        initialValues={{ name: item.name }}
        validationSchema={schema}
        onSubmit={saveName}
      >
        {({ submitForm }) => (
          <>
            <FormTextField
              name="name"
              label={t('files.name')}
              autoFocus
              selectTextOnFocus
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <Button label={t('actions.save')} onPress={submitForm} />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
