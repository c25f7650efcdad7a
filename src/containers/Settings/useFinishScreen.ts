import { StackActions, useNavigation } from '@react-navigation/native';

import { useToast } from '../../hooks/useToast';

/** Returns the function that reports a success and returns to Settings. */
export function useFinishScreen() {
  const navigation = useNavigation();
  const { showToast } = useToast();

  return function finishScreen(message: string) {
    showToast(message);
    // The user may have gone back during the key derivation.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  };
}
