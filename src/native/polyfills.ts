// Expo's runtime adds TextDecoder, URL, DOMException, `AbortSignal.any` and `fetch` to Hermes.
import 'expo';
// mediabunny and Expo's `fetch` use web streams, which only Expo's own bundler would add.
import 'web-streams-polyfill/polyfill';
// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
