import type {AxiosRequestConfig} from 'axios';

import type {
  ApiPath,
  HttpMethod,
  RequestOptions,
  ResponseBody,
} from './apiTypes';

type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function createRequestConfig(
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

/**
 * Wraps a transport in methods that are typed by the server's OpenAPI description.
 *
 * @example api.get('/clubs/{club_id}', {path: {club_id: clubId}})
 */
export function createApi(sendRequest: SendRequest) {
  function createOperation<Method extends HttpMethod>(method: Method) {
    return <Path extends ApiPath<Method>>(
      pathTemplate: Path,
      options?: RequestOptions<Method, Path>,
    ): Promise<ResponseBody<Method, Path>> =>
      sendRequest(createRequestConfig(method, pathTemplate, options));
  }

  return {
    get: createOperation('get'),
    post: createOperation('post'),
    put: createOperation('put'),
    patch: createOperation('patch'),
    delete: createOperation('delete'),
  };
}
