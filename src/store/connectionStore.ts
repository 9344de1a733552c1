import {create} from 'zustand';

interface ConnectionState {
  isDeviceOnline: boolean;
  /** False from a request that the API did not answer until the next one that it does. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceOnline || !state.isServerReachable;
}
