import {readFileSync} from 'node:fs';

import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import {APPLICATION_ID} from '@dashcam/core/plans/products';
import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {z} from 'zod';

import {type Environment, parseEnvironment} from '../config';
import type {Clock} from '../context';
import {AppStoreGateway} from './AppStoreGateway';
import {PlayStoreGateway} from './PlayStoreGateway';
import {STORE_TIMEOUT_MS, type StoreGateways} from './storeGateway';

/** docs/billing.md describes each variable. */
const appStoreSchema = z.object({
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILES: z.string(),
});

const playStoreSchema = z.object({
  PLAY_STORE_KEY_FILE: z.string(),
  PLAY_STORE_PUSH_ACCOUNT: z.email(),
});

const serviceAccountKeySchema = z.object({client_email: z.string(), private_key: z.string()});

/**
 * Leaves out a store none of whose variables is set.
 * @throws Error that names the missing variable or file of a store that is configured in part.
 */
export function createStoreGateways(
  environment: Environment,
  publicUrl: string,
  clock: Clock,
): StoreGateways {
  const hasVariables = ({shape}: z.ZodObject): boolean =>
    Object.keys(shape).some(name => environment[name]);
  return {
    ...(hasVariables(appStoreSchema) && {app_store: createAppStoreGateway(environment)}),
    ...(hasVariables(playStoreSchema) && {
      play_store: createPlayStoreGateway(environment, publicUrl, clock),
    }),
  };
}

function createAppStoreGateway(environment: Environment): AppStoreGateway {
  const variables = parseEnvironment(appStoreSchema, environment);
  const signingKey = readFileSync(variables.APP_STORE_KEY_FILE, 'utf8');
  const certificatePaths = variables.APP_STORE_ROOT_CERTIFICATE_FILES.split(',');
  return new AppStoreGateway({
    rootCertificates: certificatePaths.map(path => readFileSync(path.trim())),
    bundleId: APPLICATION_ID,
    appAppleId: variables.APP_STORE_APPLE_ID,
    hasOnlineChecks: true,
    createApiClient: storeEnvironment =>
      new AppStoreServerAPIClient(
        signingKey,
        variables.APP_STORE_KEY_ID,
        variables.APP_STORE_ISSUER_ID,
        APPLICATION_ID,
        storeEnvironment,
      ),
  });
}

function createPlayStoreGateway(
  environment: Environment,
  publicUrl: string,
  clock: Clock,
): PlayStoreGateway {
  const variables = parseEnvironment(playStoreSchema, environment);
  const key = serviceAccountKeySchema.parse(
    JSON.parse(readFileSync(variables.PLAY_STORE_KEY_FILE, 'utf8')),
  );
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
