import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Pendulum sweep from closed guard',
  summary: 'Trap an arm, scoop the opposite leg and let the swing of your own leg roll them over.',
  captions: [
    'Pin their right sleeve to your chest with your left hand. Reach your right hand to their left knee.',
    'Open your guard and swing your left leg wide. Pivot and scoop your right arm under their left leg.',
    'Swing your left leg down, drive your right leg into their armpit and lift their knee to tip them left.',
    'Let the roll carry you up into mount, and keep the sleeve until you have your balance.',
  ],
  keyDetails: [
    'Pivot until your head is near their knee and your body lies across theirs.',
    'Draw their weight forward, off their heels, with the leg under their armpit.',
    'Sweep toward the shoulder of the trapped arm.',
  ],
  commonMistakes: [
    'Staying in line with them instead of pivoting.',
    'Lifting with your arm while your legs do nothing.',
    'Pausing between the swing out and the swing back.',
  ],
};
