import {once} from 'node:events';
import {request} from 'node:http';

import {API_LIMITS} from '@dashcam/core/api/limits';

import {signIn} from '../server/testing/signIn';
import {startServerProcess} from '../server/testing/startServerProcess';
import {listSchemaValues} from './schemaValues';

const CONTENT_TYPES = [
  'application/json',
  'application/octet-stream',
  'application/offset+octet-stream',
  'application/x-www-form-urlencoded',
];

let server;
/** Every route that the server has registered, from its OpenAPI document. */
let routes;

beforeAll(async () => {
  server = await startServerProcess();
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      ...operation,
    })),
  );
});

afterAll(() => server.close());

function createUrl({path, parameters = []}, values) {
  const url = new URL(server.url);
  const getText = name => String(values[name] ?? 'a');
  url.pathname = path.replace(/{(.+?)}/g, (_match, name) =>
    new URLSearchParams({value: getText(name)}).toString().slice('value='.length),
  );
  parameters
    .filter(parameter => parameter.in === 'query' && values[parameter.name] !== undefined)
    .forEach(({name}) => url.searchParams.set(name, getText(name)));
  return url;
}

function encodeBody(contentType, value) {
  return contentType.endsWith('urlencoded')
    ? new URLSearchParams(Object.entries(value ?? {})).toString()
    : JSON.stringify(value);
}

/** The first request is typical, and each other one differs from it in one value. */
function listSchemaRequests(route) {
  const {method, parameters = [], requestBody} = route;
  const properties = Object.fromEntries(parameters.map(({name, schema}) => [name, schema]));
  const urls = listSchemaValues({type: 'object', properties}).map(values =>
    createUrl(route, values ?? {}),
  );
  const payloads = Object.entries(requestBody?.content ?? {}).flatMap(([contentType, {schema}]) =>
    listSchemaValues(schema).map(value => ({contentType, body: encodeBody(contentType, value)})),
  );
  return [
    ...[...new Set(urls.map(String))].map(url => ({method, url, ...payloads[0]})),
    ...payloads.slice(1).map(payload => ({method, url: String(urls[0]), ...payload})),
  ];
}

/** Sends only the headers, since the server closes the connection on a client that goes on. */
async function declareOversizedBody(route, contentType, token) {
  const [{method, url}] = listSchemaRequests(route);
  const headers = {
    ...createHeaders(token, contentType),
    'content-length': API_LIMITS.maxBodyBytes + 1,
  };
  const outgoing = request(url, {method, headers, agent: false});
  outgoing.flushHeaders();
  const [{statusCode}] = await once(outgoing, 'response');
  outgoing.destroy();
  return statusCode;
}

function createHeaders(token, contentType) {
  return {
    authorization: `Bearer ${token}`,
    'tus-resumable': '1.0.0',
    ...(contentType && {'content-type': contentType}),
  };
}

it('answers values at and past the limits of every route’s schema without a 5xx', async () => {
  const failures = [];

  for (const route of routes) {
    // The previous route may have ended the session or deleted the account.
    const {token} = await signIn(server);
    for (const {method, url, contentType, body} of listSchemaRequests(route)) {
      const response = await fetch(url, {method, headers: createHeaders(token, contentType), body});
      const text = await response.text();
      if (response.status >= 500) {
        failures.push({method, url, body: body?.slice(0, 1000), text});
      }
    }
  }

  expect(routes.length).toBeGreaterThan(0);
  expect(failures).toEqual([]);
});

it('refuses an oversized body on every route before it is sent', async () => {
  const {token} = await signIn(server);
  const failures = [];

  for (const route of routes.filter(({method}) => !['GET', 'HEAD'].includes(method))) {
    for (const contentType of CONTENT_TYPES) {
      const status = await declareOversizedBody(route, contentType, token);
      if (status < 400 || status >= 500) {
        failures.push({method: route.method, path: route.path, contentType, status});
      }
    }
  }

  expect(failures).toEqual([]);
});
