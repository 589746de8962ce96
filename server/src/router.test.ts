import { readFileSync } from 'node:fs';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { describe, expect, it } from 'vitest';

import { createOpenApiDocument } from './router';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const TYPES_URL = new URL('../../src/api/schema.d.ts', import.meta.url);

describe('the output of `npm run openapi`', () => {
  it('has an openapi.json that matches the routes', () => {
    expect(JSON.parse(readFileSync(DOCUMENT_URL, 'utf8'))).toEqual(createOpenApiDocument());
  });

  it('has app types that match openapi.json', async () => {
    const expectedTypes = COMMENT_HEADER + astToString(await openapiTypescript(DOCUMENT_URL));

    expect(readFileSync(TYPES_URL, 'utf8')).toBe(expectedTypes);
  });
});
