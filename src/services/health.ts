import {useConnectionStore} from '../store/connectionStore';
import {api} from './http/api';

/** Resolves with whether the API answered, and records that in the connection store. */
export async function probeServer(): Promise<boolean> {
  try {
    await api.get('/health');
  } catch {
    return false;
  }
  // An answer overrules a device that reports no network, as some do behind a VPN.
  useConnectionStore.setState({isDeviceOnline: true});
  return true;
}
