import type { components } from './apiTypes'

/** The request and response bodies of server/openapi.yaml. */
export type Schemas = components['schemas']
