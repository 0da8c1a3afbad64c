import { derivePose, rotateFigure } from './pose';
import { hashPose } from './pose-hash';
import { MOUNT } from './poses/positions/mount';

describe('hashPose', () => {
  it('ignores the order of fields', () => {
    const { camera, performer, opponent } = MOUNT;
    expect(hashPose({ opponent, performer, camera })).toBe(
      hashPose({ camera, performer, opponent }),
    );
  });

  it('ignores floating-point noise', () => {
    const rotateBy = (degrees: number) =>
      derivePose(MOUNT, { performer: rotateFigure(MOUNT.performer, { degrees }) });
    expect(hashPose(rotateBy(360))).toBe(hashPose(rotateBy(0)));
  });

  it('changes when a figure moves by one centimetre', () => {
    const [x, y, z] = MOUNT.performer.position;
    const moved = derivePose(MOUNT, { performer: { position: [x + 1, y, z] } });
    expect(hashPose(moved)).not.toBe(hashPose(MOUNT));
  });
});
