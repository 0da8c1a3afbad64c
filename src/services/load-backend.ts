import { type Backend, BackendError } from './backend';
import type { BackendConfig } from './backend-config';

let backend: Backend | null = null;

/** Evaluates Firebase on first use. Call it only for a user who signs in or checks in. */
export async function loadBackend(config: BackendConfig): Promise<Backend> {
  // Keep this the only dynamic import of Firebase: the web export moves a module that two async
  // chunks share into the start-up bundle. In a browser the import is a download, which can fail.
  const { createAppBackend } = await import('./firebase').catch((cause: unknown) => {
    throw new BackendError('unreachable', { cause });
  });
  backend ??= createAppBackend(config);
  return backend;
}
