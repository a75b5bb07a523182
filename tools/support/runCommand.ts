/** Runs a command's body. A failure prints its message alone and sets the exit code. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
