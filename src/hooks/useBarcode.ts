import { useEffect, useState } from 'react';

import {
  encodeBarcode,
  type BarcodeModules,
} from '../core/barcode/encodeBarcode';
import { getErrorMessage } from '../core/getErrorMessage';
import type { BarcodeFormat } from '../models/barcodeFormat';

interface BarcodeState {
  /** The input that this result belongs to. */
  text?: string;
  modules?: BarcodeModules;
  /** For users. */
  error?: string;
}

/** Empty at first. It keeps the last result while new `text` is encoded. */
export function useBarcode(format: BarcodeFormat, text: string): BarcodeState {
  const [state, setState] = useState<BarcodeState>({});

  useEffect(() => {
    let isCurrent = true;
    const showState = (nextState: BarcodeState) =>
      isCurrent && setState({ ...nextState, text });
    encodeBarcode(format, text).then(
      result =>
        showState(
          result.isValid
            ? { modules: result.modules }
            : { error: result.message },
        ),
      (error: unknown) => showState({ error: getErrorMessage(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [format, text]);

  return state;
}
