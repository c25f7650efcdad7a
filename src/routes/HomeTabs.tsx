import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { DocumentsScreen } from '../containers/Documents/DocumentsScreen';
import { LoginsScreen } from '../containers/Logins/LoginsScreen';
import { NotesScreen } from '../containers/Notes/NotesScreen';
import { SettingsScreen } from '../containers/Settings/SettingsScreen';
import { WalletScreen } from '../containers/Wallet/WalletScreen';
import { t } from '../i18n';

const TAB_ICONS = {
  Wallet: ['wallet-outline', 'wallet'],
  Logins: ['key-outline', 'key'],
  Documents: ['card-account-details-outline', 'card-account-details'],
  Notes: ['note-text-outline', 'note-text'],
  Settings: ['cog-outline', 'cog'],
} satisfies Record<string, [resting: IconName, selected: IconName]>;

type TabName = keyof typeof TAB_ICONS;

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        const label = t(`home.tabs.${name}`);
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="min-h-control flex-1 items-center justify-center gap-0.5 pb-1 pt-2 active:opacity-60"
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 1 : 0]}
              size={24}
              color={color}
            />
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen name="Logins" component={LoginsScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
