/** A failure that the person running a command can remedy. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Runs the body of an entry point, and exits with status 1 if it throws. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
