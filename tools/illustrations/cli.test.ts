import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from './catalog';

function runCli(...commandArguments: string[]): SpawnSyncReturns<string> {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/illustrations/cli.ts', ...commandArguments],
    { encoding: 'utf8' },
  );
}

describe('preview', () => {
  it('writes a PNG contact sheet', () => {
    const sheetPath = path.join(CACHE_DIRECTORY, 'supine.png');
    rmSync(sheetPath, { force: true });
    runCli('preview', 'supine');
    expect(readFileSync(sheetPath).toString('ascii', 1, 4)).toBe('PNG');
  });

  it('fails for a key without a pose file', () => {
    expect(runCli('preview', 'unknown-key')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('"unknown-key"'),
    });
  });
});
