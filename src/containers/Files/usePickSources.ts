import { MAX_FILE_SIZE } from '../../core/import/importSource';
import type { ImportSource } from '../../core/import/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Returns a function that opens a picker. `onPick` owns the picked copies. */
export function usePickSources(onPick: (sources: ImportSource[]) => void) {
  const { pickers } = useServices();
  const { showError } = useToast();
  const { runExclusively } = useExclusiveAction();

  return function openPicker(picker: 'pickFiles' | 'pickPhotos'): void {
    runExclusively(async () => {
      const sources = await pickers[picker]({
        allowsMultiple: true,
        maxByteCount: MAX_FILE_SIZE,
      });
      if (sources.length > 0) {
        onPick(sources);
      }
    }).catch(showError);
  };
}
