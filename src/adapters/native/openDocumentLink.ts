import {Linking} from 'react-native';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

/** Opens a link of an uploaded document. Ignores schemes that could start other apps. */
export function openDocumentLink(url: string): void {
  if (ALLOWED_SCHEME_PATTERN.test(url)) {
    // openURL rejects when no app handles the scheme, such as tel: on a tablet.
    Linking.openURL(url).catch(() => undefined);
  }
}
