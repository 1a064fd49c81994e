/** Runs a command's body. An error prints its message alone and sets a non-zero exit code. */
export function runCommand(body: () => unknown): void {
  Promise.resolve()
    .then(body)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
