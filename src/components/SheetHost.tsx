import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Shows sheets above `children`, which screen readers then cannot reach. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would re-parent the screens on each change. */}
        <View
          collapsable={false}
          aria-hidden={sheetCount > 0}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Hides the host's screens from screen readers while the caller is mounted. */
export function useHiddenScreen(): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [setSheetCount]);
}
