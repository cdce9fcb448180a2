/** Does the JavaScript half of both release builds, which needs neither Xcode nor the Android SDK. */
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {resolve, sep} from 'node:path';

import {runCommand, runNodeScript} from './runCommand';
import {type PhonePlatform, verifyAutolinking, verifyCodegen} from './verifyNativeLibraries';

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc'
}`;

/** These bundles are checked and never shipped, so a reserved name stands for the server. */
const EXAMPLE_SERVER_URL = 'https://dashcam.example';

async function buildPlatform(platform: PhonePlatform): Promise<void> {
  const outputDirectory = `out/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  const libraryCount = await verifyAutolinking(platform);
  const codegenFileCount = await verifyCodegen(platform, `${outputDirectory}/codegen`);
  await runMetro(platform, bundlePath, sourceMapPath);
  const moduleCount = verifyNoDevModules(sourceMapPath);
  await runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${moduleCount} modules, none from dev/; ${sizeMb} MB of bytecode; ` +
      `${libraryCount} native libraries linked; ${codegenFileCount} codegen files`,
  );
}

/** The command and options are those that Gradle and Xcode run. */
async function runMetro(
  platform: PhonePlatform,
  bundlePath: string,
  sourceMapPath: string,
): Promise<void> {
  const options = {
    platform,
    'entry-file': 'index.ts',
    dev: 'false',
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'max-workers': String(Math.ceil(availableParallelism() / PLATFORMS.length)),
  };
  await runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}

/** Returns the number of modules in the bundle. */
function verifyNoDevModules(sourceMapPath: string): number {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  const devDirectory = resolve('dev') + sep;
  const devModules = sources.filter(source => resolve(source).startsWith(devDirectory));
  if (devModules.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/:\n${devModules.join('\n')}`);
  }
  return sources.length;
}

process.env.DASHCAM_SERVER_URL = EXAMPLE_SERVER_URL;
Promise.all(PLATFORMS.map(buildPlatform)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
