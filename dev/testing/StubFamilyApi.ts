import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {
  familyEndpoints,
  type FollowedPerson,
  type LivePosition,
  type Viewer,
  type ViewerList,
} from '@dashcam/core/api/familyEndpoints';

import type {FakePlatform} from '../fakes/createFakePlatform';
import {StubApi} from './StubApi';

export const TEST_VIEWER: Viewer = {
  grantId: '00000000-0000-4000-8000-0000000000f1',
  displayName: 'João',
  createdAt: Date.UTC(2027, 0, 4, 15),
};

/** Marina, driving through Porto Alegre at 47 km/h at `timestamp`. */
export function createFollowedPerson(timestamp: number): FollowedPerson {
  const position: LivePosition = {
    latitude: -30.0346,
    longitude: -51.2177,
    speedMps: 13.05,
    vehicleType: 'car',
  };
  return {
    grantId: '00000000-0000-4000-8000-0000000000f2',
    displayName: 'Marina',
    createdAt: TEST_VIEWER.createdAt,
    tripStatus: {state: 'active', timestamp, position},
    photos: [],
  };
}

/** A `StubApi` that also answers the family endpoints from its fields. */
export class StubFamilyApi extends StubApi {
  viewers: Viewer[] = [];
  people: FollowedPerson[] = [];
  hasOpenInvite = false;
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;

  private readonly receivedRequests: {url: string; body: unknown}[] = [];

  constructor(platform: FakePlatform) {
    super(platform);
    const {fetchResponse} = platform.httpClient;
    platform.httpClient.fetchResponse = (url, request) => {
      this.receivedRequests.push({url, body: request.body});
      return fetchResponse(url, request);
    };

    const getTimestamp = (): number => platform.clock.getTimestamp() + this.clockOffsetMs;
    const getViewerList = (): ViewerList => ({
      viewers: this.viewers,
      hasOpenInvite: this.hasOpenInvite,
      serverTimestamp: getTimestamp(),
    });
    this.stubOutput(familyEndpoints.listViewers, getViewerList);
    this.stubOutput(familyEndpoints.updateLivePosition, getViewerList);
    this.stubOutput(familyEndpoints.endLiveTrip, () => undefined);
    this.stubOutput(familyEndpoints.acceptInvite, () => undefined);
    this.stubOutput(familyEndpoints.deleteGrant, () => undefined);
    this.stubResponse(familyEndpoints.cancelInvites, () => {
      this.hasOpenInvite = false;
      return new Response(null, {status: 204});
    });
    this.stubOutput(familyEndpoints.createInvite, () => {
      this.hasOpenInvite = true;
      return {code: 'ABCDEF234', expiresAt: getTimestamp()};
    });
    this.stubOutput(familyEndpoints.listFollowedPeople, () => ({
      people: this.people,
      serverTimestamp: getTimestamp(),
    }));
    this.stubResponse(accountEndpoints.updateAccount, ({body}) => {
      this.account = {...this.account, ...(JSON.parse(body as string) as object)};
      return Response.json({account: this.account, serverTimestamp: getTimestamp()});
    });
  }

  /** The JSON body of each request that has arrived at `path`; `null` without one. */
  getRequestBodies({path}: {path: string}): unknown[] {
    return this.receivedRequests
      .filter(request => request.url.endsWith(path))
      .map(({body}) => (typeof body === 'string' ? (JSON.parse(body) as unknown) : null));
  }
}
