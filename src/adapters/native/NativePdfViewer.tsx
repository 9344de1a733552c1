import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewerProps} from '../PdfViewer';
import {openDocumentLink} from './openDocumentLink';

const FIT_WIDTH = 0;

export function NativePdfViewer({
  uri,
  accessibilityLabel,
  onPageChange,
  onError,
}: PdfViewerProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.viewer}>
      <Pdf
        source={{uri}}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        spacing={12}
        onLoadComplete={pageCount => onPageChange?.(1, pageCount)}
        onPageChanged={onPageChange}
        onPressLink={openDocumentLink}
        onError={onError}
        style={styles.viewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'transparent'},
});
