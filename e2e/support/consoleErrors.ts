import type {BrowserContext} from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs every refused or failed request, also one that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Notices from libraries about the browser preview.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
];

/** Appends uncaught errors, console errors and warnings to `messages`. */
export function collectConsoleErrors(
  context: BrowserContext,
  messages: string[],
): void {
  context.on('weberror', webError =>
    messages.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !IGNORED_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      messages.push(message.text());
    }
  });
}
