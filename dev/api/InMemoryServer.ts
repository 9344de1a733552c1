import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import {ApiError} from '../../src/services/ApiError';
import type {
  ApiPath,
  HttpMethod,
  RequestOptions,
  ResponseBody,
} from '../../src/services/http/apiTypes';

interface ReceivedRequest {
  path?: unknown;
  query?: unknown;
  body?: unknown;
  authorization?: unknown;
}

interface Route {
  method: HttpMethod;
  pathTemplate: string;
  handle(request: ReceivedRequest): unknown;
}

function matchPath(pathTemplate: string, url = ''): RegExpMatchArray | null {
  return url.match(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

function parseRequest(
  pathTemplate: string,
  config: InternalAxiosRequestConfig,
): ReceivedRequest {
  return {
    path: {...matchPath(pathTemplate, config.url)?.groups},
    query: config.params,
    body: config.data && JSON.parse(config.data),
    authorization: config.headers.Authorization,
  };
}

/**
 * The API for Jest: an axios adapter typed by the generated schema. It holds
 * fixtures and scripted errors; business rules exist only in the real server.
 */
export class InMemoryServer {
  isReachable = true;
  private readonly routes: Route[] = [];
  private readonly requestLog: InternalAxiosRequestConfig[] = [];

  /** Replaces the route's handler. A handler refuses by throwing `ApiError`. */
  setHandler<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    handle: (
      request: RequestOptions<Method, Path> & ReceivedRequest,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void {
    this.routes.unshift({method, pathTemplate, handle});
  }

  setResponse<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    body: ResponseBody<Method, Path>,
  ): void {
    this.setHandler(method, pathTemplate, () => body);
  }

  setError<Method extends HttpMethod>(
    method: Method,
    pathTemplate: ApiPath<Method>,
    status: number,
    code: string,
  ): void {
    this.setHandler(method, pathTemplate, () => {
      throw new ApiError(status, code);
    });
  }

  /** The requests that the app has sent to a route, oldest first. */
  listRequests<Method extends HttpMethod>(
    method: Method,
    pathTemplate: ApiPath<Method>,
  ): ReceivedRequest[] {
    return this.requestLog
      .filter(
        config =>
          config.method === method && matchPath(pathTemplate, config.url),
      )
      .map(config => parseRequest(pathTemplate, config));
  }

  readonly adapter: AxiosAdapter = async config => {
    this.requestLog.push(config);
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, body} = await this.dispatchRequest(config);
    return {
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    };
  };

  private async dispatchRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<{status: number; body: unknown}> {
    const route = this.routes.find(
      ({method, pathTemplate}) =>
        method === config.method && matchPath(pathTemplate, config.url),
    );
    if (route === undefined) {
      return {
        status: 501,
        body: {code: 'no_handler', detail: `No handler for url=${config.url}`},
      };
    }

    try {
      return {
        status: 200,
        body: await route.handle(parseRequest(route.pathTemplate, config)),
      };
    } catch (error) {
      if (error instanceof ApiError) {
        return {
          status: error.status,
          body: {code: error.code, detail: error.message},
        };
      }
      throw error;
    }
  }
}
