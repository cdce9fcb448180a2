import {SCREEN_SIZES} from '../../dev/web/phoneConditions';

export interface Variant {
  name: string;
  theme: 'dark' | 'light';
  language: 'en' | 'pt-BR';
  textScale: number;
  viewport: {width: number; height: number};
}

const DEFAULT_NAMES = ['', '-small'].flatMap(size =>
  ['dark-en', 'light-en', 'dark-pt', 'light-pt'].map(name => name + size),
);
const PRESETS: Record<string, string[]> = {
  default: DEFAULT_NAMES,
  quick: ['dark-en', 'light-pt', 'dark-pt-small', 'light-pt-small-text150'],
  all: [
    ...DEFAULT_NAMES,
    'light-en-text150',
    'dark-pt-small-text150',
    'dark-en-landscape',
    'light-pt-small-landscape',
  ],
};
const OPTIONS = ['dark', 'light', 'en', 'pt', 'small', 'landscape', 'text150'];

/** `selection` lists presets and variants, separated by commas, such as `dark-en,light-pt-small`. */
export function parseVariants(selection = 'default'): Variant[] {
  return selection
    .split(',')
    .flatMap(name => PRESETS[name] ?? name)
    .map(parseVariant);
}

export function parseVariant(name: string): Variant {
  const options = name.split('-');
  if (!options.every(option => OPTIONS.includes(option))) {
    throw new Error(
      `Variant (${name}) must be ${Object.keys(PRESETS).join(', ')} or a combination of ${OPTIONS.join(', ')}`,
    );
  }
  const [width, height] = SCREEN_SIZES[options.includes('small') ? 'small' : 'regular'];
  return {
    name,
    theme: options.includes('light') ? 'light' : 'dark',
    language: options.includes('pt') ? 'pt-BR' : 'en',
    textScale: options.includes('text150') ? 1.5 : 1,
    viewport: options.includes('landscape') ? {width: height, height: width} : {width, height},
  };
}
