import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../src/router';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`,
);
