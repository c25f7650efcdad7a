import clsx from 'clsx';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { t } from '../../i18n';
import type { LockedScreenProps } from '../../routes/LockedRoutes';
import { WelcomeCards } from './WelcomeCards';

export function WelcomeScreen({ navigation }: LockedScreenProps<'Welcome'>) {
  const isCompact = useIsCompact();
  return (
    <Screen>
      <ScrollContent hasFooter>
        <View
          className={clsx(
            'grow justify-center',
            isCompact ? 'gap-3' : 'gap-5 px-2',
          )}
        >
          <WelcomeCards />
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.5}
          >
            {t('onboarding.headline')}
          </Text>
          <FactList
            facts={[
              {
                icon: 'shield-lock-outline',
                title: t('onboarding.encrypted.title'),
                body: t('onboarding.encrypted.body'),
              },
              {
                icon: 'cloud-off-outline',
                title: t('onboarding.offline.title'),
                body: t('onboarding.offline.body'),
              },
              {
                icon: 'key-outline',
                title: t('onboarding.private.title'),
                body: t('onboarding.private.body'),
              },
            ]}
          />
        </View>
      </ScrollContent>
      <Footer>
        <Button
          label={t('onboarding.create')}
          onPress={() => navigation.navigate('CreatePasscode')}
        />
        <Button
          label={t('restore.title')}
          variant="plain"
          onPress={() => navigation.navigate('SetupRestore')}
        />
      </Footer>
    </Screen>
  );
}
