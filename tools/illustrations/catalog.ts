import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Pose } from './pose/pose';
import type { Drawing } from '../../src/content/drawings/drawing';
import type { GuideEntry } from '../../src/content/guide/guide-entry';

export const COLLECTIONS = ['techniques', 'glossary'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** A technique or glossary term that has a pose file. */
export type Subject = { collection: Collection; key: string };

// Paths resolve from the repository root, where npm runs its scripts.
export const GENERATED_DIRECTORY = path.resolve('src/content/drawings/generated');
export const CACHE_DIRECTORY = path.resolve('.cache/illustrations');
const POSE_DIRECTORY = path.resolve('tools/illustrations/poses');
const GUIDE_ENTRY_DIRECTORY = path.resolve('src/content/guide/entries');

const requireModule = createRequire(path.resolve('package.json'));

function listKeys(directory: string, extension: string): string[] {
  if (!existsSync(directory)) return [];
  const fileNames = readdirSync(directory).filter((name) => name.endsWith(extension));
  return fileNames.map((name) => path.basename(name, extension)).sort();
}

export function listSubjects(): Subject[] {
  return COLLECTIONS.flatMap((collection) =>
    listKeys(path.join(POSE_DIRECTORY, collection), '.ts').map((key) => ({ collection, key })),
  );
}

export function listGeneratedKeys(collection: Collection): string[] {
  return listKeys(path.join(GENERATED_DIRECTORY, collection), '.json');
}

/** `selector` is a key or the name of a collection. */
export function findSubjects(selector: string): Subject[] {
  const subjects = listSubjects().filter(
    ({ collection, key }) => selector === key || selector === collection,
  );
  if (subjects.length === 0)
    throw new Error(`No pose file in ${POSE_DIRECTORY} matches "${selector}"`);
  return subjects;
}

/** A technique file exports `steps` and a glossary file exports `pose`. */
export function loadPoses({ collection, key }: Subject): readonly Pose[] {
  const filePath = path.join(POSE_DIRECTORY, collection, `${key}.ts`);
  const { steps, pose }: { steps?: readonly Pose[]; pose?: Pose } = requireModule(filePath);
  if (collection === 'techniques' && steps) return steps;
  if (collection === 'glossary' && pose) return [pose];
  throw new Error(`${filePath} must export "${collection === 'techniques' ? 'steps' : 'pose'}"`);
}

export function loadGuideEntry(key: string): GuideEntry | undefined {
  const filePath = path.join(GUIDE_ENTRY_DIRECTORY, `${key}.ts`);
  return existsSync(filePath) ? requireModule(filePath).guideEntry : undefined;
}

export function getDrawingsPath({ collection, key }: Subject): string {
  return path.join(GENERATED_DIRECTORY, collection, `${key}.json`);
}

/** Returns an empty array for a subject that has not been built. */
export function readDrawings(subject: Subject): Drawing[] {
  const filePath = getDrawingsPath(subject);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [];
}
