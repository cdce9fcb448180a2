import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import {APPLICATION_ID} from '@dashcam/core/plans/products';
import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {z} from 'zod';

import type {Clock} from '../context';
import {type Environment, parseOptionalGroup} from '../parseEnvironment';
import {AppStoreGateway} from './AppStoreGateway';
import {PlayStoreGateway} from './PlayStoreGateway';
import {STORE_TIMEOUT_MS, type StoreGateways} from './storeGateway';

const serviceAccountKeySchema = z.object({client_email: z.string(), private_key: z.string()});

/** Reads the file at a path. A parser's message can quote a key, so only the error's code is shown. */
function createFileSchema<Content>(
  description: string,
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch (error) {
      const {code = 'invalid content'} = error as NodeJS.ErrnoException;
      context.addIssue(`must be the path of ${description} (${code})`);
      return z.NEVER;
    }
  });
}

const signingKeyFileSchema = createFileSchema('a .p8 private key', bytes =>
  createPrivateKey(bytes).export({type: 'pkcs8', format: 'pem'}).toString(),
);
const certificateFileSchema = createFileSchema(
  'an X.509 certificate',
  bytes => new X509Certificate(bytes).raw,
);
const serviceAccountFileSchema = createFileSchema("a service account's JSON key", bytes =>
  serviceAccountKeySchema.parse(JSON.parse(bytes.toString())),
);

/** docs/billing.md describes each variable. */
const appStoreSchema = z.object({
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: signingKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(certificateFileSchema)),
});

const playStoreSchema = z.object({
  PLAY_STORE_KEY_FILE: serviceAccountFileSchema,
  PLAY_STORE_PUSH_ACCOUNT: z.email(),
});

/**
 * Leaves out a store none of whose variables is set.
 * @throws Error that names each missing or invalid variable of a store that has any set.
 */
export function createStoreGateways(
  environment: Environment,
  publicUrl: string,
  clock: Clock,
): StoreGateways {
  const appStore = parseOptionalGroup(appStoreSchema, environment);
  const playStore = parseOptionalGroup(playStoreSchema, environment);
  return {
    ...(appStore && {app_store: createAppStoreGateway(appStore)}),
    ...(playStore && {play_store: createPlayStoreGateway(playStore, publicUrl, clock)}),
  };
}

function createAppStoreGateway(variables: z.output<typeof appStoreSchema>): AppStoreGateway {
  return new AppStoreGateway({
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
    bundleId: APPLICATION_ID,
    appAppleId: variables.APP_STORE_APPLE_ID,
    hasOnlineChecks: true,
    createApiClient: storeEnvironment =>
      new AppStoreServerAPIClient(
        variables.APP_STORE_KEY_FILE,
        variables.APP_STORE_KEY_ID,
        variables.APP_STORE_ISSUER_ID,
        APPLICATION_ID,
        storeEnvironment,
      ),
  });
}

function createPlayStoreGateway(
  variables: z.output<typeof playStoreSchema>,
  publicUrl: string,
  clock: Clock,
): PlayStoreGateway {
  const key = variables.PLAY_STORE_KEY_FILE;
  const transporterOptions = {timeout: STORE_TIMEOUT_MS};
  const serviceAccount = new auth.JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions,
  });
  return new PlayStoreGateway({
    packageName: APPLICATION_ID,
    purchases: androidpublisher({version: 'v3', auth: serviceAccount}).purchases,
    clock,
    pushVerifier: new auth.OAuth2({transporterOptions}),
    pushAudience: `${publicUrl}/v1/store-notifications/play_store`,
    pushAccountEmail: variables.PLAY_STORE_PUSH_ACCOUNT,
  });
}
