import {parseConfig} from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/dashcam',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://dashcam.example.com',
  MEDIA_DIRECTORY: '/var/lib/dashcam/media',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'login@example.com',
  OPERATOR_NAME: 'Example Operator Ltda.',
  OPERATOR_ADDRESS: 'Rua Exemplo, 100, São Paulo, SP',
  OPERATOR_EMAIL: 'privacy@example.com',
};

it.each([
  ['PUBLIC_URL', 'https://example.com/dashcam'],
  ['DATABASE_POOL_SIZE', '1'],
  ['TRUSTED_PROXIES', 'proxy.example.com'],
])('refuses and names %s=%s', (name, value) => {
  expect(() => parseConfig({...ENVIRONMENT, [name]: value})).toThrow(`${name}:`);
});

it('drops a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({...ENVIRONMENT, PUBLIC_URL: 'https://example.com:8443/'});

  expect(config.publicUrl).toBe('https://example.com:8443');
});

it('accepts named ranges, addresses and CIDR ranges in TRUSTED_PROXIES', () => {
  const expected = 'loopback, 10.0.0.1,2001:db8::/32';

  expect(parseConfig({...ENVIRONMENT, TRUSTED_PROXIES: expected}).trustedProxies).toBe(expected);
});
