import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

/** Only explains. Anyone can open it, so it must not erase anything. */
export function ForgotPasscodeSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title={t('lock.forgot')} onClose={onClose}>
      <Text color="textSecondary">{t('lock.forgotBody')}</Text>
      <View className="py-3">
        <FactList
          facts={[
            {
              icon: 'timer-sand',
              title: t('lock.keepTrying.title'),
              body: t('lock.keepTrying.body'),
            },
            {
              icon: 'fingerprint',
              title: t('lock.useBiometrics.title'),
              body: t('lock.useBiometrics.body'),
            },
            {
              icon: 'restore',
              title: t('lock.reinstall.title'),
              body: t('lock.reinstall.body'),
            },
          ]}
        />
      </View>
      <Button
        label={t('lock.forgotClose')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
