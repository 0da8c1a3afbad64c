import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { GLOSSARY } from '@/content/glossary';

import {
  GENERATED_DIRECTORY,
  listGeneratedKeys,
  loadGuideEntry,
  loadPoses,
  readDrawings,
  type Subject,
} from './catalog';
import { formatDrawingIndex } from './drawing-index';
import { MAXIMUM_DRAWING_BYTES, measureDrawingBytes } from './drawing-size';
import { hashPose } from './pose-hash';

const techniques = CORE_TECHNIQUES.map(({ key }): Subject => ({ collection: 'techniques', key }));
const picturedTerms = GLOSSARY.filter(({ hasPicture }) => hasPicture).map(({ key }): Subject => ({
  collection: 'glossary',
  key,
}));

function getSortedKeys(subjects: readonly Subject[]): string[] {
  return subjects.map(({ key }) => key).sort();
}

describe.each([...techniques, ...picturedTerms])('$collection/$key', (subject) => {
  it('has a current drawing for each pose', () => {
    const builtHashes = readDrawings(subject).map(({ poseHash }) => poseHash);
    expect(builtHashes).toEqual(loadPoses(subject).map(hashPose));
  });

  it('keeps each drawing within the size limit', () => {
    const largestByteCount = Math.max(...readDrawings(subject).map(measureDrawingBytes));
    expect(largestByteCount).toBeLessThanOrEqual(MAXIMUM_DRAWING_BYTES);
  });
});

describe.each(techniques)('steps of $key', (subject) => {
  it('number from 3 to 5', () => {
    expect([3, 4, 5]).toContain(loadPoses(subject).length);
  });

  it('have one caption each', () => {
    expect(loadGuideEntry(subject.key)?.captions).toHaveLength(loadPoses(subject).length);
  });

  it('differ in their figures, not only in camera or annotations', () => {
    const figureHashes = loadPoses(subject).map(({ performer, opponent }) =>
      hashPose({ camera: { yaw: 0, pitch: 0 }, performer, opponent }),
    );
    expect(new Set(figureHashes).size).toBe(figureHashes.length);
  });

  it('have an arrow or a highlight each', () => {
    const annotationCounts = loadPoses(subject).map(
      ({ arrows = [], highlights = [] }) => arrows.length + highlights.length,
    );
    expect(annotationCounts).not.toContain(0);
  });
});

describe('generated files', () => {
  it('exist for exactly the core techniques', () => {
    expect(listGeneratedKeys('techniques')).toEqual(getSortedKeys(techniques));
  });

  it('exist for exactly the pictured glossary terms', () => {
    expect(listGeneratedKeys('glossary')).toEqual(getSortedKeys(picturedTerms));
  });

  it('give each glossary term its own picture', () => {
    const hashes = picturedTerms.flatMap(readDrawings).map(({ poseHash }) => poseHash);
    expect(new Set(hashes).size).toBe(picturedTerms.length);
  });

  it('are all listed in the index module', () => {
    expect(readFileSync(path.join(GENERATED_DIRECTORY, 'index.ts'), 'utf8')).toBe(
      formatDrawingIndex(),
    );
  });
});
