import { KeyboardController } from 'react-native-keyboard-controller';
import type { TextInputProps } from 'react-native';

/** Makes the return key move to the next input. */
export const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;
