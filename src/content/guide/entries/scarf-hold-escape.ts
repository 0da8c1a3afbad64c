import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Bridge and roll from scarf hold',
  summary: 'Get your hips under theirs, tip them forward, then roll them across your body.',
  captions: [
    'Turn toward them, work your right arm under their ribs and lock your hands around their waist.',
    'Walk your hips in under theirs. Bridge toward your head to tip their weight onto your chest.',
    'Keep them tight and turn over your left shoulder, rolling them across your body.',
    'Follow them over, free your head and settle chest to chest in side control.',
  ],
  keyDetails: [
    'Free your near elbow first: the grip does not work while they hold it up.',
    'Lock your hands at their lowest ribs and leave no gap between your hips and theirs.',
    'The first bridge loads them onto you. Only then change direction.',
  ],
  commonMistakes: [
    'Pulling them across with your arms while their hips are still on the mat.',
    'Bridging from too far away.',
    'Leaving your near arm loose, where they can lock it with their legs.',
  ],
};
