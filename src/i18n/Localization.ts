import {Formatters} from '@dashcam/core/Formatters';
import {type Language, selectFormatLocale, selectLanguage} from '@dashcam/core/language';
import type {UnitSystem} from '@dashcam/core/units';
import type {i18n as I18n, TFunction} from 'i18next';
import {computed, makeObservable, reaction} from 'mobx';

import type {Clock} from '../platform/clock';
import type {Device} from '../platform/device';
import {createI18n} from './createI18n';

interface LocalePreferences {
  readonly language: Language | 'system';
  readonly unitSystem: UnitSystem;
}

/** Messages and formatters that follow the observable `preferences`, in and outside React. */
export class Localization {
  readonly i18n: I18n;
  /** Translates into the language that is current at the time of the call. */
  readonly t: TFunction;

  constructor(
    private readonly preferences: LocalePreferences,
    private readonly device: Pick<Device, 'getLocales'>,
    private readonly clock: Pick<Clock, 'getTimeZone'>,
  ) {
    makeObservable(this, {language: computed, formatters: computed({keepAlive: true})});
    this.i18n = createI18n(this.language);
    this.t = this.i18n.t;
    reaction(
      () => this.language,
      language => void this.i18n.changeLanguage(language),
    );
  }

  get language(): Language {
    const {language} = this.preferences;
    return language === 'system' ? selectLanguage(this.device.getLocales()) : language;
  }

  get formatters(): Formatters {
    const locale = selectFormatLocale(this.language, this.device.getLocales());
    return new Formatters(locale, this.preferences.unitSystem, () => this.clock.getTimeZone());
  }
}
