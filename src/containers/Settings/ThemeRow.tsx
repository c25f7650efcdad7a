import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { t } from '../../i18n';
import { THEME_PREFERENCES } from '../../models/settings';
import { OptionRow } from './OptionRow';

const ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function ThemeRow() {
  const { deviceSettings, updateDeviceSettings } = useDeviceSettings();
  return (
    <OptionRow
      icon="theme-light-dark"
      title={t('settings.theme.title')}
      options={THEME_PREFERENCES.map(theme => ({
        value: theme,
        label: t(`settings.theme.${theme}`),
        icon: ICONS[theme],
      }))}
      value={deviceSettings.theme}
      onChange={theme => updateDeviceSettings({ theme })}
    />
  );
}
