import { useState } from 'react';

import { useToast } from '../hooks/useToast';
import { useVaultDispatch, useVaultSelector } from '../hooks/useVaultStore';
import { t } from '../i18n';
import { commitRecords } from '../reducers/recordThunks';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

export function DamagedRecordsNotice() {
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const recordIds = useVaultSelector(state => state.records.damagedRecordIds);
  const [isExplaining, setIsExplaining] = useState(false);

  if (recordIds.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={t('damaged.banner', { count: recordIds.length })}
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <ConfirmSheet
          title={t('damaged.title')}
          body={t('damaged.body')}
          confirmLabel={t('damaged.erase')}
          cancelLabel={t('damaged.keep')}
          onConfirm={() =>
            dispatch(commitRecords({ deleteRecordIds: recordIds })).catch(
              showError,
            )
          }
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
