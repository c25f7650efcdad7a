import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useVaultAccess } from '../hooks/useVaultAccess';
import { t } from '../i18n';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  addAction?: { label: string; onPress(): void };
  children: ReactNode;
}

/** The frame of a Home tab: title, lock and add buttons, and the search bar. */
export function TabScreen({ title, addAction, children }: TabScreenProps) {
  const { lock } = useVaultAccess();
  const navigation = useNavigation();

  return (
    <Screen>
      <View className="gap-3 px-4 pb-2 pt-2">
        <View className="flex-row items-center gap-2">
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton
            variant="filled"
            icon="lock-outline"
            label={t('home.lock')}
            onPress={() => void lock()}
          />
          {addAction && (
            <IconButton variant="accent" icon="plus" {...addAction} />
          )}
        </View>
        <Pressable
          role="button"
          aria-label={t('home.search')}
          onPress={() => navigation.navigate('Search')}
          className="min-h-touch flex-row items-center gap-2 rounded-full bg-fill px-3.5 active:opacity-60"
        >
          <Icon name="magnify" color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} className="flex-1">
            {t('home.search')}
          </Text>
        </Pressable>
        <DamagedRecordsNotice />
      </View>
      {children}
    </Screen>
  );
}
