import {WebView, type WebViewNavigation} from 'react-native-webview';

import type {WebViewerProps} from '../WebViewer';
import {openDocumentLink} from './openDocumentLink';

// Without it, a web view lays the page out at desktop width and shrinks it to fit.
const VIEWPORT_TAG =
  '<meta name="viewport" content="width=device-width, initial-scale=1">';

function handleNavigation({url}: WebViewNavigation): boolean {
  // Inline HTML and its anchors load as about:blank.
  if (url.startsWith('about:blank')) {
    return true;
  }
  openDocumentLink(url);
  return false;
}

export function NativeWebViewer({html, accessibilityLabel}: WebViewerProps) {
  return (
    <WebView
      source={{html: html + VIEWPORT_TAG}}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // The library opens every URL outside this list itself, whatever its scheme.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
    />
  );
}
