/** Awaits a step whose failure must not stop the recording. Never rejects. */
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
