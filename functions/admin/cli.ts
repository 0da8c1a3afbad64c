import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runAdminCommand, USAGE } from './commands';

async function runCli(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project) {
    throw new Error(USAGE);
  }
  const app = initializeApp({ projectId: values.project });
  const services = { auth: getAuth(app), firestore: getFirestore(app) };
  console.log(await runAdminCommand(services, positionals, Date.now()));
}

runCli().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
