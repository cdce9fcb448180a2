import {createHash} from 'node:crypto';

import {MIGRATIONS} from './migrations';

/** The SHA-256 of each migration that has run in production. Add entries; never change one. */
const RELEASED_HASHES = {
  '001_accounts': '0f28cd8189c5b281c01e9e8178addcde0b884bf1544ca4b0507a8b3cd05760d5',
  '002_trips': 'd68c8ac796ab0ac20af66bedc87625ec567e643600ccd4e2d019d953812dec2b',
  '003_events': '5aa8f00211e17fa6754c63fce59dc924836ea7b4e24b7c453b4f5b1ec3425c39',
  '004_media': '52359403fbfa6193927c9287365214d3e15a93fb4d986cd7e8cd90bb0f23695a',
  '005_obd_snapshots': '77dc146c1a82562d3b3f67901e3352d48c1ee9356a400d21898ac3e658a6c13a',
  '006_share_links': '152988dc7d6e6ef9a0a225ff09888b7abd06aa09c62eb2e4d1381777f993ff3d',
  '007_consents': '9b9bdac757e519aa01455379ab1af0e3273cfd77accb6060502032d5e4882b0d',
  '008_family': '05f41d1c6794d25dbc5cedd37d4622e666bde3f92e8f2f501d117ec97995d8ff',
  '009_subscriptions': '00670d91bdf51bdcd58ddabe0dc1255bc026db6f7fc9b77588a1666a70f7eca0',
};

it('applies the released migrations first, with their released names and SQL', () => {
  const expected = Object.entries(RELEASED_HASHES);

  const actual = Object.keys(MIGRATIONS)
    .sort()
    .slice(0, expected.length)
    .map(name => [name, createHash('sha256').update(MIGRATIONS[name]).digest('hex')]);

  expect(actual).toEqual(expected);
});
