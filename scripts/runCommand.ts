import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves with the command's standard output; rejects with its error output. */
export async function runCommand(executable: string, commandArguments: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(executable, commandArguments, {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runNodeScript(path: string, scriptArguments: string[]): Promise<string> {
  return runCommand(process.execPath, [path, ...scriptArguments]);
}
