import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { seedTestLogins } from './admin';
import { createEmulatorConfig, EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './config';
import { bundleFunctions } from '../../functions/bundle';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;
const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';

const CLI_ENVIRONMENT = {
  ...process.env,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

type SuiteOptions = {
  /** Keeps the emulators' data between runs. */
  dataDirectory?: string;
  /** Accepts connections from the local network, not only from this computer. */
  isOpenToLan?: boolean;
  isQuiet?: boolean;
};

export type StopSuite = () => Promise<void>;

async function isSuiteReady(): Promise<boolean> {
  const { projectId, functionsRegion } = createEmulatorConfig();
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functionsPort}`;
  const response = await fetch(`${origin}/${projectId}/${functionsRegion}/getServerTime`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  }).catch(() => null);
  return response?.ok ?? false;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isSuiteReady())) {
    if (!isRunning(cli)) {
      throw new Error('The Firebase emulators exited. They need Java and free ports.');
    }
    if (Date.now() > deadline) {
      throw new Error(`The Firebase emulators did not start in ${START_TIMEOUT_MS / 1000} s.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** The CLI takes its listening address only from a configuration file. */
function writeLanConfig(): string {
  const config = readFileSync(CONFIG_PATH, 'utf8');
  writeFileSync(LAN_CONFIG_PATH, config.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

function createCliArguments({ dataDirectory, isOpenToLan }: SuiteOptions): string[] {
  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${EMULATOR_PROJECT_ID}`,
    `--config=${isOpenToLan ? writeLanConfig() : CONFIG_PATH}`,
  ];
  if (dataDirectory) {
    cliArguments.push(`--export-on-exit=${dataDirectory}`);
    if (existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'))) {
      cliArguments.push(`--import=${dataDirectory}`);
    }
  }
  return cliArguments;
}

/** Starts the emulators with the test logins. A suite that already runs is used and left running. */
export async function startEmulatorSuite(options: SuiteOptions = {}): Promise<StopSuite> {
  if (await isSuiteReady()) {
    await seedTestLogins();
    return async () => undefined;
  }
  if (spawnSync('firebase', ['--version'], { env: CLI_ENVIRONMENT }).error) {
    throw new Error('The Firebase CLI (`firebase`) is not on PATH.');
  }
  await bundleFunctions('dev/functions/index.ts', 'dev/functions');

  // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT aborts its data export.
  const cli = spawn('firebase', createCliArguments(options), {
    env: CLI_ENVIRONMENT,
    stdio: ['ignore', options.isQuiet ? 'ignore' : 'inherit', 'inherit'],
    detached: true,
  });
  const exit = once(cli, 'exit');
  async function stopSuite(): Promise<void> {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    await exit;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopSuite().then(() => process.exit(1)));
  }

  try {
    await waitUntilReady(cli);
    await seedTestLogins();
  } catch (error) {
    await stopSuite();
    throw error;
  }
  return stopSuite;
}

/** Runs a command in the foreground and returns its exit code. */
export async function runCommand(command: string, commandArguments: string[]): Promise<number> {
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
