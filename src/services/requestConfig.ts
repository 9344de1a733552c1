import type {AxiosRequestConfig} from 'axios';

import type {HttpMethod} from './apiTypes';

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function createRequestConfig(
  method: HttpMethod,
  pathTemplate: string,
  {path = {}, query, body}: UntypedRequestOptions = {},
): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name) => {
    if (path[name] === undefined) {
      throw new Error(`Path parameter ${name} is missing for ${pathTemplate}`);
    }
    return encodeURIComponent(path[name]);
  });
  return {method, url, params: query, data: body};
}
