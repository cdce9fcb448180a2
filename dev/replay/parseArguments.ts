import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';

import {InputError} from './command';

interface Arguments<Option extends string> {
  filePath: string;
  options: Partial<Record<Option, string>>;
}

/** Parses one FILE and any of the named `--option value` pairs. */
export function parseArguments<Option extends string>(
  args: string[],
  optionNames: readonly Option[],
): Arguments<Option> {
  const options = Object.fromEntries(optionNames.map(name => [name, {type: 'string' as const}]));
  const {positionals, values} = convertToInputError(() =>
    parseArgs({args, options, allowPositionals: true}),
  );
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new InputError(`expected one FILE, got ${positionals.length}`);
  }
  return {filePath, options: values as Arguments<Option>['options']};
}

/** Matches an option's value to one of `choices`, whatever its letter case. */
export function parseChoice<Choice extends string>(
  optionName: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value.trim().toLowerCase());
  if (choice === undefined) {
    throw new InputError(`--${optionName} (${value}) must be one of ${choices.join(', ')}`);
  }
  return choice;
}

export function readInputFile(filePath: string): Buffer {
  return convertToInputError(() => readFileSync(filePath));
}

export function convertToInputError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new InputError((cause as Error).message, {cause});
  }
}
