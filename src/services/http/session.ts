import type {CredentialStore} from '../../adapters/CredentialStore';
import {type Session, useSessionStore} from '../../store/sessionStore';

const SESSION_KEY = 'pennant.session';

interface SessionOptions {
  credentialStore: CredentialStore;
  /** Deletes everything else that the device holds about the user. */
  clearUserData: () => Promise<unknown>;
}

let options: SessionOptions;

export function configureSession(sessionOptions: SessionOptions): void {
  options = sessionOptions;
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export async function restoreSession(): Promise<void> {
  // Unreadable storage, as after a reset of the Android keystore, means signing in again.
  const storedSession = await options.credentialStore
    .getItem(SESSION_KEY)
    .catch(() => null);
  if (storedSession !== null && getSession() === null) {
    useSessionStore.setState({session: JSON.parse(storedSession)});
  }
}

export async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({session});
  await options.credentialStore.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Signs out on this device. Needs no connection. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({session: null, onboardingStep: null});
  await Promise.allSettled([
    options.credentialStore.removeItem(SESSION_KEY),
    options.clearUserData(),
  ]);
}
