/** Awaits an operation whose failure must not stop the caller. Never rejects. */
export async function logFailure(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
