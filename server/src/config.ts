import path from 'node:path';

import {emailSchema} from '@dashcam/core/api/accountEndpoints';
import ipaddr from 'ipaddr.js';
import {z} from 'zod';

import {isLoopbackUrl} from './http/isLoopbackUrl';
import {type Environment, parseEnvironment} from './parseEnvironment';

const MIN_SECRET_LENGTH = 32;

const countSchema = z.coerce.number().int().min(1);

/** An unescaped `/`, `?` or `#` in a password ends the host early, so a part of it becomes the host. */
function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  const error = `must be a URL like ${example}, with any /, ? or # in a password percent-encoded`;
  return z.url({protocol, error, abort: true}).refine(text => {
    const {pathname, search, hash} = new URL(text);
    return hash === '' && !pathname.includes('@') && !/^[^=]*@/.test(search);
  }, error);
}

const publicUrlSchema = z
  .url({protocol: /^https?$/, error: 'must be a URL like https://dashcam.example.com', abort: true})
  .transform(text => new URL(text))
  // Pages name their assets from the root, so a path prefix would break them.
  .refine(url => /^\/*$/.test(url.pathname + url.search), 'must have no path')
  // Signed URLs start with it, and a release build of the app refuses plain HTTP.
  .refine(url => url.protocol === 'https:' || isLoopbackUrl(url), 'must start with https://');

/** Fastify also takes the names of three ranges. */
function isProxyRange(text: string): boolean {
  const range = text.trim();
  const isNamedRange = ['loopback', 'linklocal', 'uniquelocal'].includes(range);
  return isNamedRange || ipaddr.isValid(range) || ipaddr.isValidCIDR(range);
}

/** docs/server.md describes each variable. */
const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SERVER_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  PUBLIC_URL: publicUrlSchema,
  // `npm run server` and a process manager start in different working directories.
  MEDIA_DIRECTORY: z.string().refine(path.isAbsolute, 'must be an absolute path'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must include an email address'),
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
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info']))
    .default('info'),
  ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(1200),
  // Carrier-grade NAT puts thousands of phones behind one address.
  ADDRESS_SIGN_INS_PER_HOUR: countSchema.default(600),
  STORE_REVIEW_EMAIL: emailSchema.optional(),
});

const configSchema = environmentSchema.transform(environment => ({
  databaseUrl: environment.DATABASE_URL,
  secret: environment.SERVER_SECRET,
  publicUrl: environment.PUBLIC_URL.origin,
  mediaDirectory: environment.MEDIA_DIRECTORY,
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
  storeReviewEmail: environment.STORE_REVIEW_EMAIL,
}));

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
