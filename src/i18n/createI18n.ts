import type {Language} from '@dashcam/core/language';
import {createInstance, type i18n as I18n} from 'i18next';

import {en} from './en';
import {ptBR} from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, `init` completes before it returns.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, 'pt-BR': {translation: ptBR}},
    initAsync: false,
    // Messages are rendered as text, never as HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
