/** One subcommand of `npm run replay`. */
export interface ReplayCommand {
  /** The arguments after the subcommand's name, for the usage text. */
  usage: string;
  /** Returns the value to print as JSON. */
  run(args: string[]): unknown;
}

/** A wrong argument or an unusable file. Its message is printed without a stack trace. */
export class InputError extends Error {
  override name = 'InputError';
}
