import {useUserLocaleSync} from '../hooks/session/useUserLocaleSync';

/** Work without a screen that runs for as long as a user is signed in. */
export function SignedInTasks() {
  useUserLocaleSync();
  return null;
}
