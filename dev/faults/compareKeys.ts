/** Returns one message for each key that is missing, unexpected or duplicated in `actualKeys`. */
export function compareKeys(
  entityName: string,
  expectedKeys: readonly string[],
  actualKeys: readonly string[],
): string[] {
  const expected = new Set(expectedKeys);
  const seen = new Set<string>();
  const messages: string[] = [];
  for (const key of actualKeys) {
    if (seen.has(key) || !expected.has(key)) {
      messages.push(`${entityName} ${key} is ${seen.has(key) ? 'duplicated' : 'unexpected'}`);
    }
    seen.add(key);
  }
  const missingKeys = expectedKeys.filter(key => !seen.has(key));
  return [...messages, ...missingKeys.map(key => `${entityName} ${key} is missing`)];
}
