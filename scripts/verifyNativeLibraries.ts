import {existsSync, readdirSync, readFileSync} from 'node:fs';

import {runNodeScript} from './runCommand';

export type PhonePlatform = 'android' | 'ios';

const AUTOLINKING_SCRIPT = 'node_modules/expo/bin/autolinking';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Checks that Gradle or CocoaPods would link every native dependency. Returns their count. */
export async function verifyAutolinking(platform: PhonePlatform): Promise<number> {
  const [reactNativeConfig, expoConfig] = await Promise.all([
    runAutolinking<{dependencies: Record<string, unknown>}>('react-native-config', platform),
    runAutolinking<{modules: {packageName: string}[]}>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const linkedNames = new Set([
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(module => module.packageName),
  ]);
  const expectedNames = listNativeDependencies(platform);
  const missingNames = expectedNames.filter(name => !linkedNames.has(name));
  if (missingNames.length > 0) {
    throw new Error(`Autolinking for ${platform} did not find: ${missingNames.join(', ')}`);
  }
  return expectedNames.length;
}

/** Generates the libraries' native interfaces, as a native build does. Returns the file count. */
export async function verifyCodegen(
  platform: PhonePlatform,
  outputDirectory: string,
): Promise<number> {
  await runNodeScript(CODEGEN_SCRIPT, ['-p', '.', '-t', platform, '-o', outputDirectory]);
  const fileCount = readdirSync(outputDirectory, {recursive: true, withFileTypes: true}).filter(
    entry => entry.isFile(),
  ).length;
  if (fileCount === 0) {
    throw new Error(`Codegen for ${platform} wrote nothing to ${outputDirectory}`);
  }
  return fileCount;
}

async function runAutolinking<Result>(command: string, platform: string): Promise<Result> {
  const output = await runNodeScript(AUTOLINKING_SCRIPT, [command, '--json', '-p', platform]);
  return JSON.parse(output) as Result;
}

function listNativeDependencies(platform: PhonePlatform): string[] {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return Object.keys(dependencies).filter(name =>
    directoryNames.some(directoryName => existsSync(`node_modules/${name}/${directoryName}`)),
  );
}
