import { hashPose } from '../pose-hash';
import { opponent, performer } from './anchors';
import type { Pose } from './pose';
import { derivePose, mirrorPose, rotateFigure, swapRoles, translatePose } from './transforms';
import { MOUNT } from '../poses/positions/mount';
import { STANDING } from '../poses/postures';

const SOLO: Pose = { camera: { yaw: 0, pitch: 12 }, performer: STANDING };
const GRIPPING = derivePose(MOUNT, {
  performer: {
    leftArm: { jointTarget: [1, 2, 3], effectorTarget: opponent.rightForearm(0.5, [1, 2, 3]) },
  },
});

describe('derivePose', () => {
  it('keeps the fields that are not overridden', () => {
    const derived = derivePose(MOUNT, { performer: { head: { yaw: 40 } } });
    expect(derived.performer).toEqual({ ...MOUNT.performer, head: { yaw: 40 } });
  });

  it('does not inherit annotations', () => {
    const base = { ...MOUNT, highlights: [{ target: performer.head() }] };
    expect(derivePose(base, {}).highlights).toBeUndefined();
  });

  it('rejects opponent overrides on a solo pose', () => {
    expect(() => derivePose(SOLO, { opponent: { head: {} } })).toThrow('base.opponent');
  });
});

describe('swapRoles', () => {
  it('keeps a grip on the other figure', () => {
    expect(swapRoles(GRIPPING).opponent?.leftArm.effectorTarget).toEqual(
      performer.rightForearm(0.5, [1, 2, 3]),
    );
  });

  it('rejects a solo pose', () => {
    expect(() => swapRoles(SOLO)).toThrow('pose.opponent');
  });
});

describe('mirrorPose', () => {
  it('exchanges left and right in limbs and anchors', () => {
    expect(mirrorPose(GRIPPING).performer.rightArm).toEqual({
      jointTarget: [1, 2, -3],
      effectorTarget: opponent.leftForearm(0.5, [1, 2, -3]),
    });
  });

  it('is its own inverse', () => {
    const mirrored = mirrorPose(GRIPPING);
    expect(hashPose(mirrorPose(mirrorPose(mirrored)))).toBe(hashPose(mirrored));
  });
});

describe('translatePose', () => {
  it('moves world points but not anchor offsets', () => {
    expect(translatePose(GRIPPING, [10, 0, 0]).performer.leftArm).toEqual({
      jointTarget: [11, 2, 3],
      effectorTarget: opponent.rightForearm(0.5, [1, 2, 3]),
    });
  });
});

describe('rotateFigure', () => {
  it('turns +x into -z at 90 degrees', () => {
    expect(rotateFigure(STANDING, { degrees: 90 }).chest.front[2]).toBeCloseTo(-1);
  });

  it('leaves the pivot in place', () => {
    const rotated = rotateFigure(STANDING, {
      degrees: 70,
      axis: [0, 0, 1],
      pivot: STANDING.position,
    });
    expect(rotated.position).toEqual(STANDING.position);
  });
});
