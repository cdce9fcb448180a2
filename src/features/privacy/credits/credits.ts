/** A work that the app uses and that is no npm package. `url` leads to its source and license. */
export interface ExternalWork {
  name: string;
  license: string;
  url: string;
}

/** Each key has a description under `privacy.credits.works`. */
export const DATA_WORKS = {
  mapData: {
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  mapTiles: {name: 'OpenFreeMap', license: 'MIT', url: 'https://openfreemap.org'},
  mapSchema: {name: '© OpenMapTiles', license: 'CC BY 4.0', url: 'https://openmaptiles.org'},
  places: {name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org/about.html'},
  geoid: {name: 'EGM96', license: 'NGA', url: 'https://earth-info.nga.mil'},
} satisfies Record<string, ExternalWork>;

/** Their licenses give users the right to the source code. The app uses them unmodified. */
export const COPYLEFT_WORKS: ExternalWork[] = [
  {name: 'Mediabunny', license: 'MPL-2.0', url: 'https://github.com/Vanilagy/mediabunny'},
  {
    name: 'TAndroidLame (LAME)',
    license: 'LGPL',
    url: 'https://github.com/kaushik-naik/TAndroidLame',
  },
  {name: 'JLayer', license: 'LGPL', url: 'https://mvnrepository.com/artifact/javazoom/jlayer'},
];

/** Native libraries that the npm packages link. */
export const NATIVE_WORKS: ExternalWork[] = [
  {name: 'AndroidX', license: 'Apache-2.0', url: 'https://github.com/androidx/androidx'},
  {name: 'Hermes', license: 'MIT', url: 'https://github.com/facebook/hermes'},
  {
    name: 'MapLibre Native',
    license: 'BSD-2-Clause',
    url: 'https://github.com/maplibre/maplibre-native',
  },
  {name: 'OkHttp', license: 'Apache-2.0', url: 'https://github.com/square/okhttp'},
  {name: 'SQLite', license: 'Public domain', url: 'https://sqlite.org/copyright.html'},
];

export interface LicensedPackage {
  name: string;
  license: string;
  /** The copyright lines and the license's text. */
  notice: string;
}

/** The format of `licenses.json`. Packages share the paragraphs that their notices have in common. */
export interface LicenseTable {
  paragraphs: string[];
  packages: {name: string; license: string; paragraphIndexes: number[]}[];
}

/** The table is evaluated only when the credits screen opens. `npm run credits` generates it. */
export async function loadLicensedPackages(): Promise<LicensedPackage[]> {
  const {paragraphs, packages}: LicenseTable = await import('./licenses.json');
  return packages.map(({name, license, paragraphIndexes}) => ({
    name,
    license,
    notice: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
  }));
}
