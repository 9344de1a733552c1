import {AppState} from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';

import type {CredentialStore} from '../CredentialStore';

// OSStatus values of the iOS keychain, which the library passes as `error.code`.
const ERR_SEC_ITEM_NOT_FOUND = '-25300';
const ERR_SEC_INTERACTION_NOT_ALLOWED = '-25308';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

// iOS may start the app for a background refresh while the keychain is locked.
// A failure at that moment would look like a missing session and sign the user out.
async function retryWhenUnlocked<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!hasErrorCode(error, ERR_SEC_INTERACTION_NOT_ALLOWED)) {
      throw error;
    }
    await waitUntilActive();
    return operation();
  }
}

export const encryptedCredentialStore: CredentialStore = {
  // A missing item resolves to undefined on iOS, contrary to the declared type.
  getItem: async key =>
    (await retryWhenUnlocked(() => EncryptedStorage.getItem(key))) ?? null,

  setItem: (key, value) =>
    retryWhenUnlocked(() => EncryptedStorage.setItem(key, value)),

  async removeItem(key) {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (!hasErrorCode(error, ERR_SEC_ITEM_NOT_FOUND)) {
        throw error;
      }
    }
  },
};
