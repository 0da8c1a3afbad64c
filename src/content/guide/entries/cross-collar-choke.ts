import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Cross collar choke from closed guard',
  summary: 'Cross two deep collar grips and draw your wrists into the sides of their neck.',
  captions: [
    'Open their left lapel with your right hand and slide your left hand deep inside, palm up.',
    'Pass your right hand under your left arm and grip just as deep in their right collar, palm up.',
    'Turn your wrists until the bony thumb side of each one presses into the side of their neck.',
    'Pull them to your chest with your arms and knees, and draw your elbows down past your ribs.',
  ],
  keyDetails: [
    'Your hands should almost touch behind their neck.',
    'Break their posture with your legs before you reach for the second grip.',
    'Take the slack out with your wrists first, then pull with your back.',
  ],
  commonMistakes: [
    'Gripping low on the lapels.',
    'Flaring your elbows, which opens space for them to defend.',
    'Squeezing the jaw or windpipe instead of the sides of the neck.',
  ],
  safety:
    'This choke can put someone to sleep with little warning. Tighten slowly and let go at once if they tap or go limp. If they pass out, get help at once.',
};
