import { z } from 'zod';

const MIN_HMAC_SECRET_LENGTH = 32;

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  HMAC_SECRET: z.string().min(MIN_HMAC_SECRET_LENGTH),
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CLIENT_HOURLY_AUTH_LIMIT: z.coerce.number().int().min(1).default(60),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every invalid variable and none of their values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
