// The API's types, by their names in the OpenAPI file.
import type { components } from './api.gen';

export type Schemas = components['schemas'];
