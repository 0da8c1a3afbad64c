import { parseArgs } from 'node:util';

import { findSubjects, listSubjects } from './catalog';
import { buildSubjects, previewOrbit, previewSubjects, writeBuiltSheets } from './commands';

const USAGE = `Usage: npm run illustrations -- <command>

  preview <key>... [--step <number>] [--joints]   Draft contact sheet, with warnings
  preview <key> --orbit [--step <number>]         One pose from six cameras
  build [key]...                                  Final drawings for the app
  sheet [key]...                                  Contact sheets of the final drawings

"techniques" or "glossary" in place of a key selects that whole collection.`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    step: { type: 'string' },
    orbit: { type: 'boolean', default: false },
    joints: { type: 'boolean', default: false },
  },
});
const [command, ...selectors] = positionals;
const subjects = selectors.length > 0 ? selectors.flatMap(findSubjects) : listSubjects();
const step = options.step === undefined ? undefined : Number(options.step);

if (command === 'build') {
  buildSubjects(subjects);
} else if (command === 'sheet') {
  writeBuiltSheets(subjects);
} else if (command !== 'preview' || selectors.length === 0) {
  console.error(USAGE);
  process.exitCode = 1;
} else if (options.orbit) {
  for (const subject of subjects) previewOrbit(subject, step ?? 1);
} else {
  previewSubjects(subjects, { step, shouldPrintJoints: options.joints });
}
