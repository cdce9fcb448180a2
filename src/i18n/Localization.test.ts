import {observable, runInAction} from 'mobx';

import {en} from './en';
import {Localization} from './Localization';
import {ptBR} from './pt-BR';

function createLocalization(locales) {
  const preferences = observable({language: 'system', unitSystem: 'metric'});
  const localization = new Localization(
    preferences,
    {getLocales: () => locales},
    {getTimeZone: () => 'UTC'},
  );
  return {preferences, localization};
}

/** Lists `key: placeholder` for every placeholder but `count`, which a plural form may omit. */
function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{(?!count)\w+/g) ?? []).map(
          name => `${prefix}${key.replace(/_zero$/, '_other')}: ${name}`,
        )
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

describe('Localization', () => {
  it('follows the device language by default', () => {
    const {localization} = createLocalization(['pt-BR']);

    expect(localization.t('common.back')).toBe('Voltar');
  });

  it('switches messages when the language preference changes', () => {
    const {preferences, localization} = createLocalization(['pt-BR']);

    runInAction(() => (preferences.language = 'en'));

    expect(localization.t('common.back')).toBe('Back');
  });

  it('switches units when the unit preference changes', () => {
    const {preferences, localization} = createLocalization(['en-US']);

    runInAction(() => (preferences.unitSystem = 'imperial'));

    expect(localization.formatters.formatSpeed(0).unit).toBe('mph');
  });
});

it('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(ptBR))).toEqual(new Set(listPlaceholders(en)));
});
