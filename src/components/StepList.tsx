import { View } from 'react-native';

import { Group } from './Group';
import { Text } from './Text';

/** Numbered instructions for something that is done outside the app. */
export function StepList({ title, steps }: { title: string; steps: string[] }) {
  return (
    <Group title={title}>
      {steps.map((step, index) => (
        <View
          key={step}
          accessible
          className="flex-row items-center gap-3 px-4 py-3"
        >
          <View className="size-7 items-center justify-center rounded-full bg-accentBackground">
            <Text variant="label" color="accentText" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="secondary" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </Group>
  );
}
