import path from 'node:path';

import { build } from 'esbuild';

/** Bundles `entryPath` and the domain code that it imports into `<packageDirectory>/lib`. */
export async function bundleFunctions(entryPath: string, packageDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  });
}
