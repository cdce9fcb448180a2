import type {EndpointInput} from '@dashcam/core/api/endpoint';
import {linkEndpoints, type LinkStatus, type ShareLink} from '@dashcam/core/api/linkEndpoints';

import {TestClient} from './TestClient';
import {TEST_TIMESTAMP} from './testRecords';

type LinkRequest = EndpointInput<typeof linkEndpoints.createLink>['body'];

/** A 24 h link to the last two hours. */
export function createLinkRequest(overrides: Partial<LinkRequest> = {}): LinkRequest {
  return {
    fromTimestamp: TEST_TIMESTAMP - 2 * 3_600_000,
    toTimestamp: TEST_TIMESTAMP,
    hidesEnds: true,
    timeZone: 'America/Sao_Paulo',
    unitSystem: 'metric',
    expiry: 'day',
    ...overrides,
  };
}

export function createLink(
  owner: TestClient,
  overrides?: Partial<LinkRequest>,
): Promise<ShareLink> {
  return owner.callEndpoint(linkEndpoints.createLink, {body: createLinkRequest(overrides)});
}

export function cancelLink(owner: TestClient, link: ShareLink): Promise<void> {
  return owner.callEndpoint(linkEndpoints.cancelLink, {params: {linkId: link.id}});
}

/** Asks as the link's holder, who has no account. */
export function fetchLinkStatus(serverUrl: string, link: ShareLink): Promise<LinkStatus> {
  const holder = new TestClient(serverUrl);
  return holder.callEndpoint(linkEndpoints.getLinkStatus, {params: {linkId: link.id}});
}
