import type {z} from 'zod';

export type Environment = Record<string, string | undefined>;

/**
 * Surrounding whitespace is dropped, and an empty variable counts as unset.
 * @throws Error that names each missing or invalid variable, without its value.
 */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(issue => {
      const name = String(issue.path[0]);
      return `  ${name}: ${variables[name] === undefined ? 'must be set' : issue.message}`;
    });
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** For variables that are set together or not at all. Returns `null` when none is set. */
export function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isAnySet = Object.keys(schema.shape).some(name => environment[name]?.trim());
  return isAnySet ? parseEnvironment(schema, environment) : null;
}
