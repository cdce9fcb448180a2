import {generateKeyPairSync} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {TestCertificateChain} from '../../../dev/billing/testing/TestCertificateChain';
import {createStoreGateways} from './createStoreGateways';

const directory = mkdtempSync(path.join(tmpdir(), 'dashcam-stores-'));

function writeTestFile(name, content) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
const keyPem = privateKey.export({type: 'pkcs8', format: 'pem'});
const rootPath = writeTestFile('root.cer', new TestCertificateChain().rootCertificate);
const ENVIRONMENT = {
  APP_STORE_APPLE_ID: '1234',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_KEY_FILE: writeTestFile('key.p8', keyPem),
  APP_STORE_ROOT_CERTIFICATE_FILES: `${rootPath}, ${rootPath}`,
  PLAY_STORE_KEY_FILE: writeTestFile(
    'key.json',
    JSON.stringify({client_email: 'api@example.com', private_key: keyPem}),
  ),
  PLAY_STORE_PUSH_ACCOUNT: 'push@example.com',
};

afterAll(() => rmSync(directory, {recursive: true}));

function createGateways(environment) {
  return createStoreGateways(environment, 'https://dashcam.example.com', {getTimestamp: Date.now});
}

it('leaves out a store without variables', () => {
  expect(createGateways({})).toEqual({});
});

it('builds a gateway for each store from its variables and files', () => {
  expect(Object.keys(createGateways(ENVIRONMENT))).toEqual(['app_store', 'play_store']);
});

it.each(Object.keys(ENVIRONMENT))('names %s when only it is missing', name => {
  expect(() => createGateways({...ENVIRONMENT, [name]: ''})).toThrow(`${name}: must be set`);
});

describe.each(['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_CERTIFICATE_FILES', 'PLAY_STORE_KEY_FILE'])(
  '%s',
  name => {
    it('is named when its file is missing', () => {
      const environment = {...ENVIRONMENT, [name]: path.join(directory, 'missing')};

      expect(() => createGateways(environment)).toThrow(new RegExp(`${name}: .*ENOENT`));
    });

    it('is named, without the content, when its file has another format', () => {
      const environment = {...ENVIRONMENT, [name]: writeTestFile('other', 'secret')};

      expect(() => createGateways(environment)).toThrow(new RegExp(`${name}: (?!.*secret)`));
    });
  },
);
