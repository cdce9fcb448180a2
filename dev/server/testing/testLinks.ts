import type {EndpointInput} from '@dashcam/core/api/endpoint';
import type {linkEndpoints} from '@dashcam/core/api/linkEndpoints';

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
