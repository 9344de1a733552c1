import {selectIsOffline, useConnectionStore} from '../../store/connectionStore';

/** True without a network or while the API is unreachable. Disable every write with it. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
