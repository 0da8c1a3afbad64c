import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  GENERATED_DIRECTORY,
  getDrawingsPath,
  loadGuideEntry,
  loadPoses,
  readDrawings,
  type Subject,
} from './catalog';
import { writeContactSheet, type SheetCell } from './contact-sheet';
import { formatDrawingIndex } from './drawing-index';
import { hashPose } from './pose-hash';
import { renderScene } from './render/render-scene';
import { renderPoseCached } from './render-cache';
import { solvePose } from './solver/solve-pose';

export type PreviewOptions = { step?: number; shouldPrintJoints: boolean };

const ORBIT_YAW_OFFSETS = [0, 60, 120, 180, 240, 300];
const CELLS_PER_SHEET = 9;

function getLabel({ collection, key }: Subject, stepIndex: number): string {
  return collection === 'techniques' ? `${key} ${stepIndex + 1}` : key;
}

function getCaption(subject: Subject, stepIndex: number): string {
  const caption = loadGuideEntry(subject.key)?.captions[stepIndex];
  const label = getLabel(subject, stepIndex);
  return caption ? `${label}: ${caption}` : label;
}

function getSheetName(subjects: readonly Subject[]): string {
  const firstKey = subjects[0]?.key ?? 'empty';
  return subjects.length > 1 ? `${firstKey}-and-${subjects.length - 1}-more` : firstKey;
}

function printReport(label: string, lines: readonly string[]): void {
  console.log([label, ...lines].join('\n  '));
}

export function previewSubjects(
  subjects: readonly Subject[],
  { step, shouldPrintJoints }: PreviewOptions,
): void {
  const cells = subjects.flatMap((subject) =>
    loadPoses(subject).flatMap((pose, stepIndex): SheetCell[] => {
      if (step !== undefined && step !== stepIndex + 1) return [];
      const { drawing, warnings, joints } = renderPoseCached(pose, 'preview');
      printReport(
        getLabel(subject, stepIndex),
        shouldPrintJoints ? [...warnings, ...joints] : warnings,
      );
      return [{ drawing, caption: getCaption(subject, stepIndex) }];
    }),
  );
  if (cells.length === 0) throw new Error(`--step ${step} matches no pose`);
  console.log(writeContactSheet(getSheetName(subjects), cells));
}

export function previewOrbit(subject: Subject, step: number): void {
  const pose = loadPoses(subject)[step - 1];
  if (!pose) throw new Error(`--step ${step} matches no pose of "${subject.key}"`);
  const scene = solvePose(pose);
  const cells = ORBIT_YAW_OFFSETS.map((offset) => {
    const camera = { ...pose.camera, yaw: pose.camera.yaw + offset };
    const { drawing } = renderScene({ ...scene, pose: { ...pose, camera } }, 'preview');
    return { drawing, caption: `${getLabel(subject, step - 1)}: yaw ${camera.yaw}` };
  });
  console.log(writeContactSheet(`${subject.key}-orbit`, cells));
}

function buildSubject(subject: Subject): void {
  const existingDrawings = readDrawings(subject);
  const drawings = loadPoses(subject).map((pose, stepIndex) => {
    const poseHash = hashPose(pose);
    const existing = existingDrawings.find((drawing) => drawing.poseHash === poseHash);
    if (existing) return existing;
    const { drawing, warnings } = renderPoseCached(pose, 'final');
    printReport(getLabel(subject, stepIndex), warnings);
    return drawing;
  });
  const filePath = getDrawingsPath(subject);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(
    filePath,
    `[\n${drawings.map((drawing) => JSON.stringify(drawing)).join(',\n')}\n]\n`,
  );
}

/** A subject that fails sets the exit code and does not stop the others. */
export function buildSubjects(subjects: readonly Subject[]): void {
  for (const subject of subjects) {
    try {
      buildSubject(subject);
    } catch (error) {
      console.error(`Failed to build "${subject.key}":`, error);
      process.exitCode = 1;
    }
  }
  writeFileSync(path.join(GENERATED_DIRECTORY, 'index.ts'), formatDrawingIndex());
}

export function writeBuiltSheets(subjects: readonly Subject[]): void {
  const cells = subjects.flatMap((subject) =>
    readDrawings(subject).map((drawing, stepIndex) => ({
      drawing,
      caption: getCaption(subject, stepIndex),
    })),
  );
  for (let start = 0; start < cells.length; start += CELLS_PER_SHEET) {
    const name = `${getSheetName(subjects)}-sheet-${start / CELLS_PER_SHEET + 1}`;
    console.log(writeContactSheet(name, cells.slice(start, start + CELLS_PER_SHEET)));
  }
}
