import { detectStorageFull } from '../../core/detectStorageFull';
import type { ImportSource } from '../../core/import/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Returns a function that opens a picker. `onPick` owns the picked copies. */
export function usePickSources(onPick: (sources: ImportSource[]) => void) {
  const { fileSystem, pickers } = useServices();
  const { showError } = useToast();
  const { runExclusively } = useExclusiveAction();

  return function openPicker(picker: 'pickFiles' | 'pickPhotos'): void {
    runExclusively(async () => {
      // A picker copies each file, which fails on a full disk.
      const sources = await detectStorageFull(
        fileSystem,
        pickers[picker]({ allowsMultiple: true }),
      );
      if (sources.length > 0) {
        onPick(sources);
      }
    }).catch(showError);
  };
}
