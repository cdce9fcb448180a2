import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {cancelLink, createLink} from '../../../dev/server/testing/testLinks';

const server = setUpTestServer({MAP_TILEJSON_URL: 'https://tiles.example.com/planet'});
let owner;
let link;

beforeAll(async () => {
  owner = await signIn(server);
  link = await createLink(owner);
});

it('is not cached, indexed or named as a referrer, and sets no cookie', async () => {
  const {headers} = await fetch(link.url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(headers.has('set-cookie')).toBe(false);
});

it('allows only its own code, and connections to the tile server', async () => {
  const policy = (await fetch(link.url)).headers.get('content-security-policy');

  expect(policy.split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "connect-src 'self' https://tiles.example.com",
    ]),
  );
});

it('serves every asset that the page names, as immutable', async () => {
  const paths = new Set((await (await fetch(link.url)).text()).match(/\/assets\/[\w.]+/g));

  const responses = await Promise.all([...paths].map(path => fetch(server.url + path)));

  expect(responses.map(response => response.headers.get('cache-control'))).toEqual(
    Array(5).fill('public, max-age=31536000, immutable'),
  );
  await Promise.all(responses.map(response => response.text()));
});

it.each([
  ['pt-PT,pt;q=0.9,en;q=0.8', 'pt-BR'],
  ['de-DE,de;q=0.9,pt;q=0.8', 'pt-BR'],
  ['de', 'en'],
])('answers Accept-Language %s in %s', async (acceptLanguage, expected) => {
  const response = await fetch(link.url, {headers: {'accept-language': acceptLanguage}});

  expect(await response.text()).toContain(`<html lang="${expected}">`);
});

it('is the same for unknown, malformed, expired and cancelled links', async () => {
  const expiredLink = await createLink(owner, {expiry: 'hour'});
  const cancelledLink = await createLink(owner);
  await cancelLink(owner, cancelledLink);
  server.clock.offsetMs = 3_600_000;

  const pages = await Promise.all(
    ['A'.repeat(22), 'a%00b', expiredLink.id, cancelledLink.id].map(async id => {
      const response = await fetch(`${server.url}/s/${id}`);
      return `${response.status} ${await response.text()}`;
    }),
  );

  expect(pages[0]).toMatch(/^404 .*This link is no longer available\./s);
  expect(new Set(pages).size).toBe(1);
});
