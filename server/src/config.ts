import path from 'node:path';

import ipaddr from 'ipaddr.js';
import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;

const countSchema = z.coerce.number().int().min(1);

/** Fastify also takes the names of three ranges. */
function isProxyRange(text: string): boolean {
  const range = text.trim();
  const isNamedRange = ['loopback', 'linklocal', 'uniquelocal'].includes(range);
  return isNamedRange || ipaddr.isValid(range) || ipaddr.isValidCIDR(range);
}

/** docs/server.md describes each variable. */
const environmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  SERVER_SECRET: z.string().min(MIN_SECRET_LENGTH),
  // Pages name their assets from the root, so a path prefix would break them.
  PUBLIC_URL: z.url({protocol: /^https?$/}).regex(/^\w+:\/\/[^/?#]+\/*$/, 'must have no path'),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .refine(list => list.split(',').every(isProxyRange), 'must list addresses or CIDR ranges')
    .default('loopback'),
  // The job runner holds one connection.
  DATABASE_POOL_SIZE: countSchema.min(2).default(20),
  MEDIA_RESERVED_BYTES: z.coerce.number().int().min(0).default(1_000_000_000),
  MAP_TILEJSON_URL: z.url({protocol: /^https?$/}).default('https://tiles.openfreemap.org/planet'),
  MAP_ATTRIBUTION: z.string().default('OpenFreeMap © OpenMapTiles © OpenStreetMap'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(1200),
  // Carrier-grade NAT puts thousands of phones behind one address.
  ADDRESS_SIGN_INS_PER_HOUR: countSchema.default(600),
});

const configSchema = environmentSchema.transform(environment => ({
  databaseUrl: environment.DATABASE_URL,
  secret: environment.SERVER_SECRET,
  publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
  mediaDirectory: path.resolve(environment.MEDIA_DIRECTORY),
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  operator: {
    name: environment.OPERATOR_NAME,
    address: environment.OPERATOR_ADDRESS,
    email: environment.OPERATOR_EMAIL,
  },
  host: environment.HOST,
  port: environment.PORT,
  trustedProxies: environment.TRUSTED_PROXIES,
  databasePoolSize: environment.DATABASE_POOL_SIZE,
  mediaReservedBytes: environment.MEDIA_RESERVED_BYTES,
  map: {
    tileJsonUrl: environment.MAP_TILEJSON_URL,
    origin: new URL(environment.MAP_TILEJSON_URL).origin,
    attribution: environment.MAP_ATTRIBUTION,
  },
  logLevel: environment.LOG_LEVEL,
  accountRequestsPerMinute: environment.ACCOUNT_REQUESTS_PER_MINUTE,
  addressSignInsPerHour: environment.ADDRESS_SIGN_INS_PER_HOUR,
}));

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/**
 * An empty variable counts as unset.
 * @throws Error that names each missing or invalid variable, without its value.
 */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
