/** Prints the text that `command` returns, or prints its error and sets a non-zero exit code. */
export function runCommand(command: () => Promise<string>): void {
  command().then(console.log, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
