import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';

/** Set by a screen's "Show all" action. */
export const RevealAllContext = createContext(false);

/** Whether a masked value is shown. The mask returns on leaving the screen. */
export function useReveal(): [boolean, (isRevealed: boolean) => void] {
  const revealsAll = useContext(RevealAllContext);
  const navigation = useNavigation();
  const [isRevealed, setIsRevealed] = useState(revealsAll);
  const [previousRevealsAll, setPreviousRevealsAll] = useState(revealsAll);

  if (revealsAll !== previousRevealsAll) {
    setPreviousRevealsAll(revealsAll);
    setIsRevealed(revealsAll);
  }
  useEffect(
    () => navigation.addListener('blur', () => setIsRevealed(false)),
    [navigation],
  );

  return [isRevealed, setIsRevealed];
}
