import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message` when it appears. On phones, the alert role alone does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
