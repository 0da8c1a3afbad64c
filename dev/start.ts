// `npm run dev`: the Firebase emulators, then Metro on the dev entry. Arguments go to Expo.
import { runCommand, startEmulatorSuite } from './emulators/suite';

async function startDevelopment(expoArguments: string[]): Promise<void> {
  const stopSuite = await startEmulatorSuite({
    dataDirectory: '.emulator-data',
    isOpenToLan: expoArguments.includes('--lan'),
  }).catch((error: Error) => {
    console.warn(`${error.message}\nStarting without sign-in, sync and club check-in.`);
    return null;
  });
  try {
    process.exitCode = await runCommand('expo', ['start', 'dev', '--dev-client', ...expoArguments]);
  } finally {
    await stopSuite?.();
  }
}

void startDevelopment(process.argv.slice(2));
