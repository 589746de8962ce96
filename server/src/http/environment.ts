import type { HttpBindings } from '@hono/node-server';

import type { AuthSessionLookup } from '../auth/authSessions';
import type { AuthRateLimiters } from '../auth/rateLimits';
import type { Dependencies } from '../dependencies';

/** The dependencies, and what `createApp` derives from them once. */
export interface Services extends Dependencies {
  rateLimiters: AuthRateLimiters;
  findAuthSession: AuthSessionLookup;
}

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { services: Services };
}
