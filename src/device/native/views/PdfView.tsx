import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../../views';
import { toPdfFailure } from './pdfFailure';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;
/** Shorter than the press that starts a text selection on iOS. */
const LONG_PRESS_MS = 300;

/**
 * Text that iOS copies from a PDF never expires, and `enableTextSelection` only
 * silences the library's events. This gesture wins over the selecting one.
 */
function createSelectionBlocker() {
  return Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .enabled(Platform.OS === 'ios');
}

/** The library passes a tapped link to `onPressLink` and opens none itself. */
export function PdfView({
  uri,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  const [selectionBlocker] = useState(createSelectionBlocker);

  // The library downloads an http URI and caches a data URI as plaintext.
  if (!uri.startsWith('file://')) {
    throw new Error('uri must start with file://');
  }

  return (
    <GestureDetector gesture={selectionBlocker}>
      <View collapsable={false} style={styles.pdf}>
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
