import type { Client } from 'openapi-fetch';
import type { OpenapiQueryClient } from 'openapi-react-query';

import type { components, paths } from './schema.gen';

export type Schemas = components['schemas'];
export type ApiPath = keyof paths;

/** Rejects with ApiError on every failure, so a resolved call never has `error`. */
export type ApiClient = Client<paths>;
export type QueryApi = OpenapiQueryClient<paths>;
