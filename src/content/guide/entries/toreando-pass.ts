import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Toreando pass',
  summary:
    'Steer their legs to one side and step around the other, as a bullfighter moves the cape.',
  captions: [
    'Grip their trousers at both knees. Keep your hips back, so that their feet cannot reach you.',
    'Straighten your arms and steer their legs down to your right as you step out to your left.',
    'Keep your weight on your grips and run around their legs until you are past their hips.',
    'Drop your left shoulder onto their stomach. Keep your grips, so that their knees cannot come back in.',
    'Only then let go of the legs. Bring your knees in and control their head and far arm in side control.',
  ],
  keyDetails: [
    'Their legs go one way and you go the other.',
    'Clear any hooks and grips before you start to move.',
    'If they block one side, switch your arms and pass on the other.',
  ],
  commonMistakes: [
    'Letting go of the legs before your shoulder has landed.',
    'Stepping forwards into their hooks instead of around them.',
    'Bending your arms, which takes your weight off their legs.',
  ],
};
