// One type per OpenAPI schema, under the schema's name. `npm run generate:api` rewrites schema.d.ts.
export type * from './schema';
