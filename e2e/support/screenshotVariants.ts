import {SCREEN_SIZES} from '../../dev/web/phoneConditions';

export interface Variant {
  name: string;
  theme: 'dark' | 'light';
  language: 'en' | 'pt-BR';
  textScale: number;
  viewport: {width: number; height: number};
}

interface Preset {
  portrait: string[];
  /** Added for the screens that are used in landscape. */
  landscape: string[];
}

const PRESETS: Record<string, Preset> = {
  all: {
    portrait: ['', '-small'].flatMap(size =>
      ['dark-en', 'light-en', 'light-pt', 'dark-pt', 'dark-pt-text150'].map(name => name + size),
    ),
    landscape: [
      'dark-en-landscape',
      'light-pt-landscape-text150',
      'light-en-small-landscape',
      'dark-pt-small-landscape-text150',
    ],
  },
  quick: {
    portrait: ['dark-en', 'light-pt', 'dark-pt-small', 'light-pt-small-text150'],
    landscape: ['dark-pt-landscape', 'dark-pt-small-landscape-text150'],
  },
};
const OPTIONS = ['dark', 'light', 'en', 'pt', 'small', 'tall', 'landscape', 'text150'];
/** Shows at once what a phone shows by scrolling. */
const TALL_HEIGHT = 1600;

/** `selection` lists presets and variants, separated by commas, such as `quick,light-pt-tall`. */
export function parseVariants(selection: string, includesLandscape: boolean): Variant[] {
  return selection
    .split(',')
    .flatMap(name => {
      const preset = PRESETS[name];
      return preset ? [...preset.portrait, ...(includesLandscape ? preset.landscape : [])] : name;
    })
    .map(parseVariant);
}

export function parseVariant(name: string): Variant {
  const options = name.split('-');
  if (!options.every(option => OPTIONS.includes(option))) {
    throw new Error(
      `Variant (${name}) must be ${Object.keys(PRESETS).join(', ')} or a combination of ${OPTIONS.join(', ')}`,
    );
  }
  const [width, screenHeight] = SCREEN_SIZES[options.includes('small') ? 'small' : 'regular'];
  const height = options.includes('tall') ? TALL_HEIGHT : screenHeight;
  return {
    name,
    theme: options.includes('light') ? 'light' : 'dark',
    language: options.includes('pt') ? 'pt-BR' : 'en',
    textScale: options.includes('text150') ? 1.5 : 1,
    viewport: options.includes('landscape') ? {width: height, height: width} : {width, height},
  };
}
