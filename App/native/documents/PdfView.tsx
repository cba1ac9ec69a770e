import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@app/device';

const FIT_WIDTH = 0;

export function PdfView({ document, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: document.uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
