import type {ComponentType} from 'react';

export interface PdfViewerProps {
  /** A `StoredFile.uri`. */
  uri: string;
  accessibilityLabel: string;
  /** `pageNumber` starts at 1. Also called once when the file has loaded. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

/** Fills its parent, on a transparent background. */
export type PdfViewer = ComponentType<PdfViewerProps>;
