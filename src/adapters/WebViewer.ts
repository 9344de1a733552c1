import type {ComponentType} from 'react';

export interface WebViewerProps {
  html: string;
  accessibilityLabel: string;
}

/** Fills its parent. Runs no JavaScript and opens links outside the app. */
export type WebViewer = ComponentType<WebViewerProps>;
