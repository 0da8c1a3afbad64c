// Runs one command while the Firebase emulators are up, and exits with the command's code.
import { runCommand, startEmulatorSuite } from '../dev/emulators/suite';

async function runWithEmulators([command, ...commandArguments]: string[]): Promise<void> {
  if (!command) {
    throw new Error('Usage: tsx scripts/with-emulators.ts <command> [arguments]');
  }
  const stopSuite = await startEmulatorSuite({ isQuiet: true });
  try {
    process.exitCode = await runCommand(command, commandArguments);
  } finally {
    await stopSuite();
  }
}

runWithEmulators(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
