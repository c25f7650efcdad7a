import { useVaultDispatch, useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { AUTO_LOCK_SECONDS } from '../../models/settings';
import { updateSettings } from '../../reducers/settingsSlice';
import { OptionRow } from './OptionRow';

export function AutoLockRow() {
  const dispatch = useVaultDispatch();
  const value = useVaultSelector(state => state.settings.autoLockSeconds);
  return (
    <OptionRow
      icon="timer-lock-outline"
      title={t('settings.autoLock.title')}
      sheetTitle={t('settings.autoLock.sheetTitle')}
      options={AUTO_LOCK_SECONDS.map(seconds => ({
        value: seconds,
        label: t(`settings.autoLock.after${seconds}`),
      }))}
      value={value}
      onChange={autoLockSeconds =>
        dispatch(updateSettings({ autoLockSeconds }))
      }
    />
  );
}
