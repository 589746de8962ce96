import { createHmac } from 'node:crypto';

import type { Config } from '../config';

/** Keyed, because codes and addresses are few enough to recover from a plain hash. */
export function computeHmac(config: Config, value: string): string {
  return createHmac('sha256', config.HMAC_SECRET).update(value).digest('base64url');
}
