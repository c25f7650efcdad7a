import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../../views';
import { toPdfFailure } from './pdfFailure';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/** The library passes a tapped link to `onPressLink` and opens none itself. */
export function PdfView({
  uri,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  // The library downloads an http URI and caches a data URI as plaintext.
  if (!uri.startsWith('file://')) {
    throw new Error('uri must start with file://');
  }

  return (
    <Pdf
      // On iOS the document is unlocked only when the view first gets its path.
      key={password}
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={error => onError(toPdfFailure(error.message))}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
