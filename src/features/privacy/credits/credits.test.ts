import {readFileSync} from 'node:fs';

import {COPYLEFT_WORKS, loadLicensedPackages} from './credits';

it('credits every production dependency (run `npm run credits` after adding one)', async () => {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  const creditedNames = (await loadLicensedPackages()).map(({name}) => name);

  const actual = Object.keys(dependencies).filter(name => !creditedNames.includes(name));

  expect(actual).toEqual(['@dashcam/core']);
});

it('links the source of every copyleft package', async () => {
  const linkedNames = COPYLEFT_WORKS.map(({name}) => name.toLowerCase());

  const copyleftPackages = (await loadLicensedPackages()).filter(({license}) =>
    /GPL|MPL/.test(license),
  );

  expect(linkedNames).toEqual(expect.arrayContaining(copyleftPackages.map(({name}) => name)));
});
