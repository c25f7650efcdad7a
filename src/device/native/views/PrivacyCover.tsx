import { BlurView } from '@react-native-community/blur';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { PrivacyCoverProps } from '../../views';

const BLUR_RADIUS = 40;

export function PrivacyCover({ colorScheme }: PrivacyCoverProps) {
  const backgroundColor = colorScheme === 'dark' ? 'black' : 'white';

  // FLAG_SECURE already blanks Android's snapshot. This view hides the content
  // on return, until the auto-lock check has run.
  if (Platform.OS === 'android') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  return (
    <FullWindowOverlay>
      <BlurView
        blurType={colorScheme}
        blurAmount={BLUR_RADIUS}
        reducedTransparencyFallbackColor={backgroundColor}
        style={StyleSheet.absoluteFill}
      />
    </FullWindowOverlay>
  );
}
