import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Knee cut from half guard',
  summary: 'Pin their upper body with an underhook, then slide your knee across their thigh.',
  captions: [
    'Dig your right arm under their far armpit, grip their near arm and post your left foot out wide.',
    'Pull their near arm up. Cut your right knee across their bottom thigh and down to the mat.',
    'Slide through on your right hip until your foot comes free. Keep the underhook and the arm.',
    'Turn your hips down, take their head with your left arm and settle in side control.',
  ],
  keyDetails: [
    'Win the underhook before you cut. It keeps their back flat and yours safe.',
    'Your shin pins their thigh until your foot is out.',
    'If your foot sticks, push their top leg away with your free foot.',
  ],
  commonMistakes: [
    'Cutting while they have the underhook, which gives them your back.',
    'Staying upright, so they can bring a knee back in.',
    'Dropping their near arm and letting them turn toward you.',
  ],
};
