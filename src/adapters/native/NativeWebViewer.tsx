import {WebView, type WebViewNavigation} from 'react-native-webview';

import type {WebViewerProps} from '../WebViewer';
import {openDocumentLink} from './openDocumentLink';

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
      source={{html}}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // The library opens every URL outside this list itself, whatever its scheme.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
    />
  );
}
