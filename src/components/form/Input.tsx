import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { TEXT_STYLES, type TextVariant } from '../../styles/typography';

// Keeps the keyboard from altering or learning what is typed.
const VERBATIM_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

export interface InputProps extends TextInputProps {
  'aria-label'?: string;
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  color?: ColorToken;
  /** For codes and addresses in any script: no autocorrect or suggestions. */
  isVerbatim?: boolean;
  /** Verbatim, and on Android typed with the password keyboard. */
  isSecret?: boolean;
}

/** An unframed, themed text input that system autofill leaves alone. */
export function Input({
  variant = 'body',
  color = 'text',
  isSecret = false,
  isVerbatim = isSecret,
  style,
  ...props
}: InputProps) {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...textStyle } = TEXT_STYLES[variant];
  // Some Android keyboards ignore autoCorrect, but none a password input type.
  // `secureTextEntry` writes the same bits of that type, so they never combine.
  const needsPasswordKeyboard =
    isSecret &&
    Platform.OS === 'android' &&
    props.secureTextEntry === undefined;

  return (
    <TextInput
      // Android keeps the password bits when keyboardType changes.
      key={needsPasswordKeyboard ? 'password' : 'text'}
      autoComplete="off"
      importantForAutofill="no"
      textContentType="none"
      keyboardAppearance={colorScheme}
      keyboardType={needsPasswordKeyboard ? 'visible-password' : undefined}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      {...(isVerbatim && VERBATIM_PROPS)}
      {...props}
      style={[
        textStyle,
        { color: colors[color], minWidth: 0, paddingHorizontal: 0 },
        // iOS draws a single line off-centre when it has a line height.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}
