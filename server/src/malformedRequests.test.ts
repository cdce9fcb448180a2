import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {encodeRequest} from '@dashcam/core/api/endpoint';
import {API_LIMITS} from '@dashcam/core/api/limits';
import fc from 'fast-check';

import {ACCESS_TABLE} from '../../dev/server/testing/accessTable';
import {populateAccount} from '../../dev/server/testing/populateAccount';
import {populateFamily} from '../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../dev/server/testing/setUpTestServer';
import {signIn} from '../../dev/server/testing/signIn';
import {readErrorCode, TestClient} from '../../dev/server/testing/TestClient';

const SEED = 20270110;
const MALFORMED_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e308,
  -1e308,
  5e-324,
  2 ** 31,
  2 ** 53,
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '../..',
  'x'.repeat(3000),
  [],
  {},
];
const MALFORMED_SEGMENTS = [
  '%00',
  '%',
  '%ff',
  '..%2f..',
  '-1',
  '1e308',
  '9'.repeat(30),
  'x'.repeat(3000),
];

const server = setUpTestServer();
let records;

beforeAll(async () => {
  const owner = await signIn(server);
  records = {...(await populateAccount(owner)), ...(await populateFamily(server, owner))};
});

/** Copies of `value` in which one node is replaced. Only an array's first element is varied. */
function mutateJson(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  const nested = (Array.isArray(value) ? keys.slice(0, 1) : keys).flatMap(key =>
    mutateJson(value[key]).map(child => Object.assign(structuredClone(value), {[key]: child})),
  );
  return [...MALFORMED_VALUES, ...nested];
}

function mutateBytes(bytes) {
  const edits = fc.sample(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
    seed: SEED,
    numRuns: 150,
  });
  return [
    ...edits.map(([index, byte]) => bytes.with(index, byte)),
    ...edits.slice(0, 30).map(([index]) => bytes.slice(0, index)),
  ];
}

function mutateBody(body) {
  if (body === undefined) {
    return [];
  }
  const variants =
    typeof body === 'string'
      ? mutateJson(JSON.parse(body)).map(value => JSON.stringify(value))
      : mutateBytes(body);
  return [...variants, '', '{', '{"__proto__": {}}'];
}

/** Replaces each UUID and each query value in turn. */
function mutatePath(path) {
  return [...path.matchAll(/[\da-f-]{36}|(?<==)[^&]+/g)].flatMap(match =>
    MALFORMED_SEGMENTS.map(
      segment => path.slice(0, match.index) + segment + path.slice(match.index + match[0].length),
    ),
  );
}

/** Returns the variants of the request that get a 5xx, or an error that is no page and has no code. */
async function findFailures(client, {path, ...init}) {
  const requests = [
    ...mutatePath(path).map(variant => [variant, init]),
    ...mutateBody(init.body).map(body => [path, {...init, body}]),
    [path, {...init, headers: {...init.headers, 'content-type': 'text/plain'}}],
  ];
  const failures = [];
  for (const [requestPath, requestInit] of requests) {
    const response = await client.fetchPath(requestPath, requestInit);
    const text = await response.text();
    const hasErrorCode = init.method === 'HEAD' || /^{"code":"[a-z_]+"/.test(text);
    const isPage = text.startsWith('<!doctype html>');
    if (response.status >= 500 || !(response.ok || hasErrorCode || isPage)) {
      failures.push({requestPath, body: requestInit.body, text});
    }
  }
  return failures;
}

it.each(Object.entries(ACCESS_TABLE))(
  'answers malformed %s without a 5xx',
  async (_route, entry) => {
    expect(await findFailures(await signIn(server), entry.createRequest(records))).toEqual([]);
  },
);

it.each([
  ['requestSignInCode', {email: 'name@example.com', language: 'en'}],
  ['verifySignInCode', {email: 'name@example.com', code: '123456', vehicleType: 'car'}],
])('answers malformed %s without a 5xx', async (name, body) => {
  const request = encodeRequest(accountEndpoints[name], {body});

  expect(await findFailures(new TestClient(server.url), request)).toEqual([]);
});

it.each([
  'upload-offset',
  'upload-length',
  'upload-metadata',
  'tus-resumable',
  'range',
  'if-match',
])('answers a malformed %s header of a signed URL without a 5xx', async name => {
  const statuses = [];
  for (const value of ['', '-1', '1e9', '9'.repeat(30), 'bytes=9-1', '"']) {
    const headers = {
      'tus-resumable': '1.0.0',
      'content-type': 'application/offset+octet-stream',
      'upload-offset': '500',
      [name]: value,
    };
    const patch = await fetch(records.uploadUrl, {method: 'PATCH', headers, body: ''});
    const download = await fetch(records.photoUrl, {headers: {[name]: value}});
    await Promise.all([patch.text(), download.text()]);
    statuses.push(patch.status, download.status);
  }

  expect(Math.max(...statuses)).toBeLessThan(500);
});

it('refuses a body above maxBodyBytes', async () => {
  const client = await signIn(server);

  const response = await client.fetchPath('/v1/routes', {
    method: 'POST',
    headers: {'content-type': 'application/octet-stream'},
    body: new Uint8Array(API_LIMITS.maxBodyBytes + 1),
  });

  expect(await readErrorCode(response)).toBe('payload_too_large');
});
