import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import {useConnectionStore} from '../../store/connectionStore';
import {ApiError, NetworkError} from '../ApiError';

const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

const httpClient = axios.create({
  timeout: TIMEOUT_MS,
  // Every URL resolves against baseURL, so a token cannot reach another origin.
  allowAbsoluteUrls: false,
  // FastAPI reads a list from repeated parameters without brackets.
  paramsSerializer: {indexes: null},
  validateStatus: null,
});

export function configureHttpClient(
  apiUrl: string,
  adapter?: AxiosAdapter,
): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.defaults.adapter = adapter ?? axios.defaults.adapter;
}

/** Turns a path from a response, such as `logo_url`, into an absolute URL. */
export function resolveApiUrl(path: string): string {
  return httpClient.getUri({url: path});
}

function reportUnreachableServer(reason: string): never {
  useConnectionStore.setState({isServerReachable: false});
  throw new NetworkError(reason);
}

async function requestWithRetry(
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  try {
    return await httpClient.request(config);
  } catch (error) {
    // A write may have been applied although its response was lost.
    if (config.method !== 'get') {
      throw error;
    }
    return httpClient.request(config);
  }
}

/** Resolves with the response body. Rejects with `ApiError` or `NetworkError`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
): Promise<Body> {
  const {status, data} = await requestWithRetry(config).catch(error =>
    reportUnreachableServer(String(error)),
  );
  const code: string | undefined = data?.code;
  if (GATEWAY_STATUSES.includes(status) && code === undefined) {
    reportUnreachableServer(`a proxy answered with status=${status}`);
  }

  useConnectionStore.setState({isServerReachable: true});
  if (status >= 400) {
    throw new ApiError(status, code ?? 'unknown');
  }
  return data;
}
