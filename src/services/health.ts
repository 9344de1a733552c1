import {api} from './api';

/** The HTTP client records in the connection store whether the API answered. */
export async function probeServer(): Promise<void> {
  await Promise.allSettled([api.get('/health')]);
}
