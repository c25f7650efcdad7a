import clsx from 'clsx';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { FONTS } from '../../../styles/typography';

/** A code is read in one piece, so it must not wrap at large text sizes. */
const MAX_FONT_SCALE = 1.3;

export function splitCode(code: string): string[] {
  const middleIndex = Math.floor(code.length / 2);
  return [code.slice(0, middleIndex), code.slice(middleIndex)];
}

/** Separates the digits, so that a screen reader does not read one number. */
export function spellCode(code: string): string {
  return [...code].join(' ');
}

interface CodeDigitsProps {
  code: string;
  isExpiring: boolean;
  variant: 'mono' | 'monoTitle';
}

export function CodeDigits({ code, isExpiring, variant }: CodeDigitsProps) {
  return (
    <View
      className={clsx('flex-row', variant === 'mono' ? 'gap-1.5' : 'gap-2.5')}
    >
      {splitCode(code).map((digits, index) => (
        <Text
          key={index}
          variant={variant}
          color={isExpiring ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ fontFamily: FONTS.monoBold }}
        >
          {digits}
        </Text>
      ))}
    </View>
  );
}
