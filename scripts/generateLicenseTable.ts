/** Writes the credits screen's table from the app's production dependencies and its fonts. */
import {existsSync, readdirSync, readFileSync, realpathSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

import type {LicensedPackage, LicenseTable} from '../src/features/privacy/credits/credits';

const OUTPUT_PATH = 'src/features/privacy/credits/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)\b/i;

/** Build tools that runtime packages declare as dependencies. Nothing of them is in the app. */
const BUILD_TOOL_PATTERNS = [
  /^@(types|jest|isaacs)\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel|jest|hermes-compiler|metro-(?!runtime$))/,
  /^(commander|expo-modules-autolinking|glob|react-devtools-core|semver|tinyglobby|ws|yargs)$/,
];

const FONTS = {
  'Barlow Semi Condensed': 'assets/fonts/BarlowSemiCondensed-LICENSE.txt',
  Inter: 'assets/fonts/Inter-LICENSE.txt',
};

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  author?: string | {name: string};
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const {resolve} = createRequire(path.join(parentDirectory, 'package.json'));
  // Asked for `name` itself, it would return nothing for one that Node also has, such as `buffer`.
  const directory = resolve
    .paths('any-package')
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(candidate => existsSync(candidate));
  if (directory === undefined) {
    throw new Error(`Dependency ${name} of ${parentDirectory} is not installed`);
  }
  return realpathSync(directory);
}

function collectDependencyDirectories(parentDirectory: string, directories: Set<string>): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))) {
      continue;
    }
    const directory = findPackageDirectory(name, parentDirectory);
    if (!directories.has(directory)) {
      directories.add(directory);
      collectDependencyDirectories(directory, directories);
    }
  }
}

/** A package that ships no license file is credited with the license and author of its manifest. */
function readPackage(directory: string): LicensedPackage {
  const {name, license = '', author} = readManifest(directory);
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  const authorName = typeof author === 'object' ? author.name : (author ?? name);
  return {name, license, notice: texts.join('\n\n') || `${license}\n\n© ${authorName}`};
}

/** Line breaks inside a paragraph go, so that the text wraps to a phone's width. */
function splitParagraphs(notice: string): string[] {
  return notice
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(paragraph => paragraph !== '');
}

function createLicenseTable(licensedPackages: LicensedPackage[]): LicenseTable {
  const paragraphs = [...new Set(licensedPackages.flatMap(({notice}) => splitParagraphs(notice)))];
  const packages = licensedPackages.map(({name, license, notice}) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(notice).map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  return {paragraphs, packages};
}

const dependencyDirectories = new Set<string>();
collectDependencyDirectories(process.cwd(), dependencyDirectories);
const packagesByName = new Map(
  [...dependencyDirectories]
    .filter(directory => !readManifest(directory).private)
    .map(readPackage)
    .map(licensedPackage => [licensedPackage.name, licensedPackage]),
);
const fonts = Object.entries(FONTS).map(([name, licensePath]) => ({
  name,
  license: 'OFL-1.1',
  notice: readFileSync(licensePath, 'utf8'),
}));
const sortedPackages = [...packagesByName.values()].sort((a, b) =>
  a.name.localeCompare(b.name, 'en'),
);
const table = createLicenseTable([...fonts, ...sortedPackages]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${table.packages.length} entries to ${OUTPUT_PATH}`);
