import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Fact {
  icon: IconName;
  title: string;
  body: string;
}

/** A short explanation in points, each with an icon. */
export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <View className="gap-5">
      {facts.map(({ icon, title, body }) => (
        <View key={title} accessible className="flex-row gap-3">
          <View className="size-touch items-center justify-center rounded-full bg-fill">
            <Icon name={icon} color="accentText" />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
