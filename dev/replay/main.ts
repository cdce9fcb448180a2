import {InputError, type ReplayCommand} from './command';
import {motionCommand} from './motionCommand';
import {obdCommand} from './obdCommand';
import {trackCommand} from './trackCommand';

const COMMANDS = new Map<string, ReplayCommand>([
  ['track', trackCommand],
  ['motion', motionCommand],
  ['obd', obdCommand],
]);

function formatUsage(): string {
  const lines = [...COMMANDS].map(([name, {usage}]) => `  npm run -s replay -- ${name} ${usage}`);
  return ['Usage:', ...lines].join('\n');
}

async function runCommand([name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (command === undefined) {
    throw new InputError(`unknown subcommand (${name})\n${formatUsage()}`);
  }
  console.log(JSON.stringify(await command.run(args)));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof InputError ? `replay: ${error.message}` : error);
  process.exitCode = 1;
});
