import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import {encodeRequest, type Endpoint, type EndpointInput} from '@dashcam/core/api/endpoint';
import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import type {AccountRecords} from './populateAccount';
import type {FamilyRecords} from './populateFamily';
import {createTestEmail} from './signIn';
import {createLinkRequest} from './testLinks';
import {createRouteChunk, TEST_TIMESTAMP} from './testRecords';
import {createPatchHeaders} from './testUploads';

type OwnerRecords = AccountRecords & FamilyRecords;

interface AccessEntry {
  /** A well-formed request for the owner's records. The malformed-request test mutates it. */
  createRequest(records: OwnerRecords): {path: string; method: string};
  anonymousStatus: number;
  /** For another account. A success must concern only that account's own data. */
  otherAccountStatus: number;
}

function createSessionEntry<E extends Endpoint>(
  endpoint: E,
  otherAccountStatus: number,
  createInput: (records: OwnerRecords) => EndpointInput<E> = () => ({}) as EndpointInput<E>,
): [string, AccessEntry] {
  const createRequest: AccessEntry['createRequest'] = records =>
    encodeRequest(endpoint, createInput(records));
  return [
    `${endpoint.method} ${endpoint.path}`,
    {createRequest, anonymousStatus: 401, otherAccountStatus},
  ];
}

/** The caller knows the whole URL except its signature. */
function createSignedUrlEntry(
  method: string,
  route: string,
  getUrl: (records: OwnerRecords) => string,
): [string, AccessEntry] {
  const createRequest: AccessEntry['createRequest'] = records => {
    const url = new URL(getUrl(records));
    url.searchParams.set('signature', 'A'.repeat(43));
    return {method, path: url.pathname + url.search, headers: createPatchHeaders(0)};
  };
  return [`${method} ${route}`, {createRequest, anonymousStatus: 403, otherAccountStatus: 403}];
}

/** The caller knows the link's id except its last character. */
function createLinkIdEntry(route: string): [string, AccessEntry] {
  const createRequest: AccessEntry['createRequest'] = ({link: {id}}) => ({
    method: 'GET',
    path: route.replace(':linkId', id.slice(0, -1) + (id.endsWith('A') ? 'B' : 'A')),
  });
  return [`GET ${route}`, {createRequest, anonymousStatus: 404, otherAccountStatus: 404}];
}

/** Routes that serve no account's data. */
export const PUBLIC_ROUTES = [
  'GET /health',
  'HEAD /health',
  'GET /ready',
  'HEAD /ready',
  'GET /openapi.json',
  'GET /assets/:fileName',
  'GET /privacy',
  'HEAD /privacy',
  'GET /terms',
  'HEAD /terms',
  'GET /delete-account',
  'HEAD /delete-account',
  'POST /delete-account',
  'POST /v1/sign-in-codes',
  'POST /v1/sessions',
];

/** Routes whose request in `ACCESS_TABLE` needs a plan. Its photo is already stored. */
export const PAID_ROUTES = ['POST /v1/links', 'POST /v1/family/invites', 'PUT /v1/family/position'];

/** Every other route. The access test fails when the server has a route that is in neither. */
export const ACCESS_TABLE: Record<string, AccessEntry> = Object.fromEntries([
  createSessionEntry(accountEndpoints.signOut, 204),
  createSessionEntry(accountEndpoints.getAccount, 200),
  createSessionEntry(accountEndpoints.updateAccount, 200, () => ({
    body: {displayName: 'Stranger'},
  })),
  createSessionEntry(accountEndpoints.deleteAccount, 204),

  createSessionEntry(privacyEndpoints.getPrivacySummary, 200),
  createSessionEntry(privacyEndpoints.updateConsent, 200, () => ({body: {consentVersion: 2}})),
  createSessionEntry(privacyEndpoints.requestEmailChangeCode, 204, () => ({
    body: {email: createTestEmail(), language: 'en' as const},
  })),
  createSessionEntry(privacyEndpoints.changeEmail, 400, () => ({
    body: {email: createTestEmail(), language: 'en' as const, code: '123456'},
  })),
  createSessionEntry(privacyEndpoints.signOutOtherSessions, 204),
  createSessionEntry(privacyEndpoints.createExportUrl, 200, () => ({
    body: {scope: 'everything' as const},
  })),
  createSignedUrlEntry('GET', '/v1/exports/:scope', ({photoUrl}) =>
    photoUrl.replace(/\/v1\/[^?]+/, '/v1/exports/everything'),
  ),

  createSessionEntry(tripEndpoints.uploadRoute, 204, ({trip}) => ({
    body: {trip: {...trip, endedAt: TEST_TIMESTAMP}, chunks: [createRouteChunk(trip, 1)]},
  })),
  createSessionEntry(tripEndpoints.getPeriodRoutes, 200, ({trip}) => ({
    query: {fromTimestamp: trip.startedAt, toTimestamp: TEST_TIMESTAMP},
  })),
  createSessionEntry(tripEndpoints.getTripRoute, 404, ({trip}) => ({params: {tripId: trip.id}})),
  createSessionEntry(tripEndpoints.listTrips, 200),
  createSessionEntry(tripEndpoints.listDeletedTrips, 200),
  createSessionEntry(tripEndpoints.deleteTrip, 204, ({trip}) => ({params: {tripId: trip.id}})),

  createSessionEntry(eventEndpoints.uploadEvent, 200, ({event}) => ({
    body: {...event, revision: 2},
  })),
  createSessionEntry(eventEndpoints.listEvents, 200),
  createSessionEntry(eventEndpoints.deleteEvent, 204, ({event}) => ({params: {eventId: event.id}})),

  createSessionEntry(mediaEndpoints.createMediaUpload, 200, ({photo}) => photo),
  createSessionEntry(mediaEndpoints.getMedia, 404, ({clip}) => ({params: clip.params})),
  createSessionEntry(mediaEndpoints.listMedia, 200, ({trip}) => ({
    params: {kind: 'photo' as const},
    query: {tripId: trip.id},
  })),
  createSessionEntry(mediaEndpoints.deleteMedia, 204, ({photo}) => ({params: photo.params})),

  createSessionEntry(obdEndpoints.uploadSnapshot, 204, ({snapshot}) => ({
    body: {...snapshot, clearedAt: TEST_TIMESTAMP},
  })),
  createSessionEntry(obdEndpoints.listSnapshots, 200),

  createSessionEntry(billingEndpoints.getBillingState, 200),
  createSessionEntry(billingEndpoints.submitPurchase, 409, ({purchaseToken}) => ({
    body: {store: 'app_store' as const, purchaseToken},
  })),
  [
    'POST /v1/store-notifications/:store',
    {
      createRequest: ({purchaseToken}: AccountRecords) => ({
        method: 'POST',
        path: '/v1/store-notifications/app_store',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({id: 'forged', subscriptionId: purchaseToken}),
      }),
      anonymousStatus: 401,
      otherAccountStatus: 401,
    },
  ],

  createSessionEntry(linkEndpoints.createLink, 200, () => ({body: createLinkRequest()})),
  createSessionEntry(linkEndpoints.listLinks, 200),
  createSessionEntry(linkEndpoints.cancelLink, 204, ({link}) => ({params: {linkId: link.id}})),
  createLinkIdEntry(linkEndpoints.getLinkStatus.path),
  createLinkIdEntry('/s/:linkId'),
  createSignedUrlEntry('GET', '/v1/shared-route/:partIndex', ({routeUrl}) => routeUrl),

  createSessionEntry(familyEndpoints.createInvite, 200),
  createSessionEntry(familyEndpoints.cancelInvites, 204),
  createSessionEntry(familyEndpoints.acceptInvite, 400, () => ({body: {code: '000000000'}})),
  createSessionEntry(familyEndpoints.deleteGrant, 204, ({grantId}) => ({params: {grantId}})),
  createSessionEntry(familyEndpoints.listViewers, 200),
  createSessionEntry(familyEndpoints.listFollowedPeople, 200),
  createSessionEntry(familyEndpoints.updateLivePosition, 200, ({liveUpdate}) => ({
    body: {...liveUpdate, position: {...liveUpdate.position, latitude: 0}},
  })),
  createSessionEntry(familyEndpoints.endLiveTrip, 204, ({liveUpdate: {tripId, timestamp}}) => ({
    body: {tripId, timestamp},
  })),
  createSignedUrlEntry(
    'GET',
    '/v1/family/grants/:grantId/photos/:photoId',
    ({sharedPhotoUrl}) => sharedPhotoUrl,
  ),

  createSignedUrlEntry('GET', '/v1/files/:ownerId/:kind/:mediaId', ({photoUrl}) => photoUrl),
  createSignedUrlEntry('HEAD', '/v1/files/:ownerId/:kind/:mediaId', ({photoUrl}) => photoUrl),
  createSignedUrlEntry('HEAD', '/v1/uploads/:uploadId', ({uploadUrl}) => uploadUrl),
  createSignedUrlEntry('PATCH', '/v1/uploads/:uploadId', ({uploadUrl}) => uploadUrl),
]);
