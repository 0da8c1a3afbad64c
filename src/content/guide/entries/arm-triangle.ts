import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Arm triangle from mount',
  summary: 'Close one side of their neck with your arm and the other with their own shoulder.',
  captions: [
    'Wrap your right arm under their head. Walk your left hand up the mat to lift their arm.',
    'Push that arm across their neck, trap it with your head and clasp your hands palm to palm.',
    'Keep your head low and take your legs across to the side of the trapped arm.',
    'Drop your hips, walk your feet away from theirs and sink your shoulder into their neck.',
  ],
  keyDetails: [
    'Your biceps must touch their neck before you lock your hands.',
    'Keep your shoulder below their chin and your head close to the mat.',
    'The pressure comes from your weight. Hold it steady and give it a few seconds.',
  ],
  commonMistakes: [
    'Stepping off to the side of their free arm.',
    'Lifting your head, which lets the trapped arm out.',
    'Squeezing across their jaw with your arms alone.',
  ],
  safety:
    'This choke can put someone to sleep in seconds, and their trapped arm may not be able to tap. Tighten slowly and let go at any tap, sound or limpness. If they pass out, get help at once.',
};
