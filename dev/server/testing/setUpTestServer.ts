import {afterAll, afterEach, beforeAll} from '@jest/globals';

import type {Environment} from '../../../server/src/parseEnvironment';
import {startTestServer, type TestServer} from './startTestServer';

/**
 * Gives the tests of the calling file or `describe` block one server, and resets its clock after
 * each test. The returned object is filled in `beforeAll`, so read it only in hooks and tests.
 */
export function setUpTestServer(environment: Environment = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  afterEach(() => {
    server.clock.offsetMs = 0;
  });
  afterAll(() => server.close());
  return server;
}
