import {useEffect, useEffectEvent, useState} from 'react';
import {
  Image,
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
} from 'react-native';

import type {PdfViewerProps} from '../../../src/adapters/PdfViewer';
import type {PageImage} from './renderPdfPages';

// Starts loading at once, so that the module is present when the browser goes offline.
const rendererPromise = import('./renderPdfPages');

export function PreviewPdfViewer({
  uri,
  accessibilityLabel,
  onPageChange,
  onError,
}: PdfViewerProps) {
  const [pageImages, setPageImages] = useState<PageImage[]>([]);

  const showPages = useEffectEvent((images: PageImage[]) => {
    setPageImages(images);
    onPageChange?.(1, images.length);
  });
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    rendererPromise
      .then(({renderPdfPages}) => renderPdfPages(uri))
      .then(
        images => showPages(images),
        () => reportError(),
      );
  }, [uri]);

  function reportPage({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const scrollRange = Math.max(
      contentSize.height - layoutMeasurement.height,
      1,
    );
    const pageIndex = Math.round(
      (contentOffset.y / scrollRange) * (pageImages.length - 1),
    );
    onPageChange?.(pageIndex + 1, pageImages.length);
  }

  return (
    <ScrollView
      role="document"
      accessibilityLabel={accessibilityLabel}
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={event => reportPage(event.nativeEvent)}
      contentContainerStyle={styles.pages}>
      {pageImages.map((image, index) => (
        <Image
          key={index}
          testID="pdf-page"
          accessibilityLabel={`Page ${index + 1}`}
          source={{uri: image.uri}}
          style={{aspectRatio: image.aspectRatio}}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({pages: {gap: 12}});
