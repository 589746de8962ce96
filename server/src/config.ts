import { createPrivateKey, type KeyObject } from 'node:crypto';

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

/** Accepts `\n` for a line break, since many hosts store a variable on one line. */
function parseSigningKey(pem: string): KeyObject | undefined {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : undefined;
  } catch {
    return undefined;
  }
}

const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APPLE_KEY_ID: z.string().min(1),
  APPLE_PRIVATE_KEY: z
    .string()
    .transform(parseSigningKey)
    .pipe(z.custom<KeyObject>(Boolean, 'expected a P-256 private key in PEM format')),
  APPLE_ENCRYPTION_KEY: z.string().regex(/^[\da-f]{64}$/i, 'expected 64 hexadecimal digits'),
  APPLE_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://appleid.apple.com'),
});

export type AppleConfig = z.infer<typeof appleConfigSchema>;
export type Config = z.infer<typeof configSchema> & { apple?: AppleConfig };

/** Throws one error that names every invalid variable and none of their values. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** The Apple variables are optional as a group: setting one requires the others. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const hasAppleVariable = Object.keys(appleConfigSchema.shape).some((name) => environment[name]);
  return {
    ...parseEnvironment(configSchema, environment),
    apple: hasAppleVariable ? parseEnvironment(appleConfigSchema, environment) : undefined,
  };
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
