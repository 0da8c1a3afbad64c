import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Rear naked choke from back control',
  summary: 'Wrap their neck from behind, lock your arms and close both sides of the neck.',
  captions: [
    'Start with both hooks and a seatbelt: right arm over their shoulder, left hand covering your right.',
    'Slide your right arm under their chin until your elbow lines up with it. Hold their far shoulder.',
    'Pull your left arm out from under theirs and put your right hand on your left biceps.',
    'Fold your left arm and slide that hand behind their head to close the lock.',
    'Press your head against theirs, draw your elbows together and slowly expand your chest.',
  ],
  keyDetails: [
    'Your biceps and forearm press the sides of the neck, with the windpipe in the crook of your elbow.',
    'Keep your chest against their back and your head next to theirs.',
    'Slide the second hand in behind their head, where they cannot grab it.',
  ],
  commonMistakes: [
    'Crossing your ankles, which offers a foot lock.',
    'Pressing your forearm into the windpipe or across the jaw.',
    'Reaching the second arm forward, where they can pull it down.',
  ],
  safety:
    'This choke can put someone to sleep in seconds. Tighten slowly, never twist the neck, and let go at any tap, sound or limpness. If they pass out, get help at once.',
};
