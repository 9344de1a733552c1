import type {
  ApiPath,
  HttpMethod,
  RequestOptions,
  ResponseBody,
} from './apiTypes';
import {sendAuthorizedRequest} from './authorization';
import {createRequestConfig} from './requestConfig';

function createOperation<Method extends HttpMethod>(method: Method) {
  return <Path extends ApiPath<Method>>(
    pathTemplate: Path,
    options?: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>> =>
    sendAuthorizedRequest(createRequestConfig(method, pathTemplate, options));
}

/**
 * The HTTP API, typed by the server's OpenAPI description.
 *
 * @example api.get('/clubs/{club_id}', {path: {club_id: clubId}})
 */
export const api = {
  get: createOperation('get'),
  post: createOperation('post'),
  put: createOperation('put'),
  patch: createOperation('patch'),
  delete: createOperation('delete'),
};
