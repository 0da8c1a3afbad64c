import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from './catalog';
import type { Pose } from './pose/pose';
import { hashPose } from './pose-hash';
import { renderScene, type Quality, type Rendering } from './render/render-scene';
import { checkScene, describeJoints } from './solver/diagnostics';
import { solvePose } from './solver/solve-pose';

export type PoseReport = Rendering & { joints: string[] };

/** Solves, checks and renders `pose`, or returns the stored result for the same pose hash. */
export function renderPoseCached(pose: Pose, quality: Quality): PoseReport {
  const filePath = path.join(CACHE_DIRECTORY, quality, `${hashPose(pose)}.json`);
  if (existsSync(filePath)) return JSON.parse(readFileSync(filePath, 'utf8'));

  const scene = solvePose(pose);
  const { drawing, warnings } = renderScene(scene, quality);
  const report = {
    drawing,
    warnings: [...checkScene(scene), ...warnings],
    joints: describeJoints(scene),
  };
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(report));
  return report;
}
