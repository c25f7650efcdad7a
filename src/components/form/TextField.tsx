import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { RevealButton } from '../FieldButtons';
import { FieldFrame, type FieldMessages } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { NEXT_KEY_PROPS } from './nextKeyProps';

export interface TextFieldProps extends InputProps, FieldMessages {
  label: string;
  /** Also masks a single-line value, with a button that shows it. */
  isSecret?: boolean;
  /** IconButtons at the end of the box. */
  trailing?: ReactNode;
}

/** The return key moves to the next input, unless `returnKeyType` is given. */
export function TextField({
  label,
  error,
  warning,
  hint,
  isSecret = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { multiline, returnKeyType } = inputProps;
  const isMaskable = isSecret && !multiline;
  // iOS clears a masked value on its first edit, so that edit is never masked.
  const mustRevealToEdit =
    isMaskable && Platform.OS === 'ios' && !!inputProps.value;

  function changeReveal(shouldReveal: boolean) {
    setIsRevealed(shouldReveal);
    if (!shouldReveal && mustRevealToEdit && isFocused) {
      Keyboard.dismiss();
    }
  }

  return (
    <FieldFrame {...{ label, error, warning, hint, isFocused }}>
      <Input
        aria-label={label}
        isSecret={isSecret}
        variant={isSecret ? 'mono' : 'body'}
        {...(isMaskable && { secureTextEntry: !isRevealed })}
        {...(!multiline && !returnKeyType && NEXT_KEY_PROPS)}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          setIsRevealed(isRevealed || mustRevealToEdit);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          { flex: 1, marginLeft: 16, paddingVertical: 13 },
          multiline && { minHeight: 104, maxHeight: 240 },
        ]}
      />
      <View className="min-w-4 flex-row self-start p-0.5 pt-[3px]">
        {isMaskable && (
          <RevealButton
            label={label}
            isRevealed={isRevealed}
            onChange={changeReveal}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}
