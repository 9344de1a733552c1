import type {WebViewerProps} from '../../../src/adapters/WebViewer';

const FRAME_STYLE = {flex: 1, border: 0, background: 'white'};

export function PreviewWebViewer({html, accessibilityLabel}: WebViewerProps) {
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcDoc={`${html}<base target="_blank">`}
      style={FRAME_STYLE}
    />
  );
}
