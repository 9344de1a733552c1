import type {components, paths} from '../generated/api';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

interface JsonContent<Body> {
  content: {'application/json': Body};
}

type ParametersOf<Operation> = Operation extends {parameters: infer Groups}
  ? Omit<Groups, 'header' | 'cookie'>
  : never;

type BodyOf<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? {body: Body}
  : {body?: never};

/** An operation's `path` and `query` parameters and its JSON `body`. */
export type RequestOptions<
  Method extends HttpMethod,
  Path extends keyof paths,
> = ParametersOf<paths[Path][Method]> & BodyOf<paths[Path][Method]>;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends {
  responses: {200: JsonContent<infer Body>} | {201: JsonContent<infer Body>};
}
  ? Body
  : void;
