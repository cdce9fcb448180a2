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
  ['PUBLIC_URL', 'http://dashcam.example.com'],
  ['PUBLIC_URL', 'dashcam.example.com'],
  ['DATABASE_URL', 'postgres://user:p@ss#word@127.0.0.1/dashcam'],
  ['SMTP_URL', 'smtps://user:123/456@mail.example.com'],
  ['SMTP_URL', 'smtps://user:123?456@mail.example.com'],
  ['MEDIA_DIRECTORY', 'media'],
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

it('accepts a DATABASE_URL that names a Unix socket', () => {
  const expected = 'postgres:///dashcam?host=/var/run/postgresql';

  expect(parseConfig({...ENVIRONMENT, DATABASE_URL: expected}).databaseUrl).toBe(expected);
});

it('ignores surrounding whitespace and the letter case of LOG_LEVEL', () => {
  expect(parseConfig({...ENVIRONMENT, LOG_LEVEL: ' WARN\r'}).logLevel).toBe('warn');
});

it('normalizes STORE_REVIEW_EMAIL like the email of an account', () => {
  const config = parseConfig({...ENVIRONMENT, STORE_REVIEW_EMAIL: 'Review@Example.com'});

  expect(config.storeReviewEmail).toBe('review@example.com');
});
