import {selectFormatLocale, selectLanguage} from './language';

describe('selectLanguage', () => {
  it('takes the first locale that has messages', () => {
    expect(selectLanguage(['es-AR', 'pt-PT', 'en-US'])).toBe('pt-BR');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['ja-JP'])).toBe('en');
  });
});

describe('selectFormatLocale', () => {
  it('keeps the region of a locale in the same language', () => {
    expect(selectFormatLocale('en', ['pt-BR', 'en-GB'])).toBe('en-GB');
  });

  it('ignores locales in other languages', () => {
    expect(selectFormatLocale('pt-BR', ['en-US'])).toBe('pt-BR');
  });
});
