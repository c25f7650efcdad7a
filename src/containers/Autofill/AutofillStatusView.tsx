import clsx from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { t } from '../../i18n';
import type { AutofillStatus } from './useAutofillStatus';

const ICONS: Record<AutofillStatus, IconName> = {
  off: 'form-textbox-password',
  pending: 'cellphone-cog',
  on: 'check-bold',
};

interface AutofillStatusViewProps {
  status: AutofillStatus;
  biometricName: string;
}

export function AutofillStatusView({
  status,
  biometricName,
}: AutofillStatusViewProps) {
  const isCompact = useIsCompact();
  const isOn = status === 'on';
  return (
    <View aria-live="polite" className="items-center gap-2 px-2 pb-2">
      {!isCompact && (
        <View
          className={clsx(
            'my-2 size-20 items-center justify-center rounded-full',
            isOn ? 'bg-accent' : 'bg-accentBackground',
          )}
        >
          <Icon
            name={ICONS[status]}
            size={36}
            color={isOn ? 'onAccent' : 'accentText'}
          />
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {t(`autofill.${status}.title`)}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t(`autofill.${status}.body`, { name: biometricName })}
      </Text>
    </View>
  );
}
