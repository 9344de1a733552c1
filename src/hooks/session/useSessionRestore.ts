import {useEffect} from 'react';
import {AppState} from 'react-native';

import {restoreSession} from '../../services/session';

/** iOS can start the app in the background while the keychain is still locked. */
export function useSessionRestore(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        void restoreSession();
      }
    });
    return () => subscription.remove();
  }, []);
}
