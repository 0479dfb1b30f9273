import { SetupError } from '../setupError.js';

/** Runs a command. A fault of set-up is one line and exit status 1; any other is a bug, and keeps its stack. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
