import {useLiveStore} from '../../store/liveStore';

/** True while the server pushes the selected club's changes to this device. */
export function useIsLive(): boolean {
  return useLiveStore(state => state.isLive);
}
