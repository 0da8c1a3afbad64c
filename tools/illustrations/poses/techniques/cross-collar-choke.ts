import { derivePose, opponent, performer, UP, type Pose } from '../../pose';
import { CLOSED_GUARD } from '../positions/closed-guard';

const insertFirstHand = derivePose(CLOSED_GUARD, {
  camera: { yaw: -54, pitch: 16, closeUp: { target: opponent.chest(0, -1, 18), radius: 54 } },
  compression: 2,
  performer: {
    chest: { up: [-1, 0.4, 0], front: UP },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-12, 48, -10], effectorTarget: opponent.neck(-9, -3, 0) },
    rightArm: { jointTarget: [-16, 28, 32], effectorTarget: opponent.chest(-6, -5, 13) },
  },
  opponent: {
    pelvis: { up: [-0.3, 1, 0], front: [-1, 0, 0] },
    chest: { up: [-0.75, 1, 0], front: [-1, 0, 0] },
    head: { pitch: -28 },
    leftArm: { jointTarget: [10, 38, 30], effectorTarget: performer.waist(16, 0, 4) },
    rightArm: { jointTarget: [10, 38, -30], effectorTarget: performer.waist(-16, 0, 4) },
  },
  highlights: [{ target: opponent.neck(-8, -2, 2), radius: 9 }],
});

const insertSecondHand = derivePose(insertFirstHand, {
  performer: {
    leftArm: { jointTarget: [-12, 46, -12], effectorTarget: opponent.neck(-9, -4, 1) },
    rightArm: { jointTarget: [-4, 40, 14], effectorTarget: opponent.neck(9, -3, 0) },
  },
  opponent: { chest: { up: [-0.85, 1, 0], front: [-1, 0, 0] }, head: { pitch: -35 } },
  camera: { yaw: -72, pitch: 18, closeUp: { target: opponent.chest(0, -1, 18), radius: 54 } },
  highlights: [{ target: opponent.neck(10, -2, 2), radius: 8 }],
});

const turnWrists = derivePose(insertSecondHand, {
  camera: { yaw: -86, pitch: 8, closeUp: { target: opponent.neck(0, -2, 8), radius: 36 } },
  performer: {
    chest: { up: [-1, 0.15, 0], front: UP },
    head: { pitch: 10 },
    leftArm: { jointTarget: [-12, 46, -12], effectorTarget: opponent.neck(-8, -2, 0) },
    rightArm: { jointTarget: [-4, 40, 14], effectorTarget: opponent.neck(8, -2, 0) },
  },
  opponent: { chest: { up: [-0.9, 1, 0], front: [-1, 0, 0] }, head: { pitch: -35 } },
  arrows: [
    { from: opponent.neck(28, 0, 6), to: opponent.neck(15, 5, 6), bend: 0.4 },
    { from: opponent.neck(-28, 0, 6), to: opponent.neck(-15, 5, 6), bend: -0.4 },
  ],
  compression: 3,
});

const pullToChest = derivePose(turnWrists, {
  camera: { yaw: -36, pitch: 12 },
  compression: 3,
  performer: {
    position: [8, 19, 0],
    pelvis: { up: [-1, -0.35, 0], front: UP },
    chest: { up: [-1, 0, 0], front: UP },
    head: { pitch: 20 },
    leftArm: { jointTarget: [-12, 26, -18], effectorTarget: opponent.neck(-9, 0, 0) },
    rightArm: { jointTarget: [-8, 26, 20], effectorTarget: opponent.neck(10, -2, 1) },
  },
  opponent: {
    position: [30, 33, 0],
    pelvis: { up: [-1, 0.8, 0], front: [-1, -1, 0] },
    chest: { up: [-1, 0.2, 0], front: [-0.2, -1, 0] },
    head: { pitch: -35 },
    leftArm: { jointTarget: [2, 28, 36], effectorTarget: [-6, 3, 48], hand: 'flat' },
    rightArm: { jointTarget: [2, 28, -36], effectorTarget: [-6, 3, -48], hand: 'flat' },
  },
  arrows: [{ from: [-30, 74, -26], to: [-50, 46, -30], bend: -0.25 }],
});

export const steps: Pose[] = [insertFirstHand, insertSecondHand, turnWrists, pullToChest];
