import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FactList } from '../../components/FactList';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';

const FACTS = [
  ['separate', 'drama-masks'],
  ['hidden', 'eye-off-outline'],
  ['shortcuts', 'fingerprint'],
  ['lockout', 'timer-sand'],
] as const;

const ROUTES = {
  setDecoyPasscode: 'SetDecoy',
  clearDecoyPasscode: 'ClearDecoy',
} as const;

/** Always offers both actions: a status would reveal the decoy. */
export function DecoyScreen({ navigation }: VaultScreenProps<'Decoy'>) {
  const [operation, setOperation] = useState<keyof typeof ROUTES | null>(null);
  return (
    <Screen>
      <ScreenHeader
        title={t('settings.decoy.title')}
        onLeave={navigation.goBack}
      />
      <ScrollContent hasFooter>
        <View className="gap-6 px-2 pt-2">
          <Text role="heading" variant="heading">
            {t('settings.decoy.headline')}
          </Text>
          <FactList
            facts={FACTS.map(([topic, icon]) => ({
              icon,
              title: t(`settings.decoy.${topic}.title`),
              body: t(`settings.decoy.${topic}.body`),
            }))}
          />
        </View>
      </ScrollContent>
      <Footer>
        <Button
          label={t('settings.setDecoyPasscode.title')}
          onPress={() => setOperation('setDecoyPasscode')}
        />
        <Button
          label={t('settings.clearDecoyPasscode.title')}
          variant="secondary"
          onPress={() => setOperation('clearDecoyPasscode')}
        />
      </Footer>
      {operation && (
        <ConfirmSheet
          title={t(`settings.${operation}.confirmTitle`)}
          body={t(`settings.${operation}.confirmBody`)}
          confirmLabel={t('settings.continue')}
          onConfirm={() => navigation.navigate(ROUTES[operation])}
          onClose={() => setOperation(null)}
        />
      )}
    </Screen>
  );
}
