import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Guard pull',
  summary:
    'Use your grips and a foot on the hip to bring a standing partner into your closed guard.',
  captions: [
    'Grip their collar with your left hand and their left sleeve with your right.',
    'Pull them forwards and put your right foot on their hip, on the same side as the sleeve grip.',
    'Bend your standing leg and sit close to their feet. Keep both grips, so that your weight bends them over.',
    'Slide your foot off the hip as you pull them down between your legs. Cross your ankles behind their back.',
  ],
  keyDetails: [
    'Get your grips before you sit. Most rule sets penalise sitting without one.',
    'The foot on the hip controls the distance and stops them running past your legs.',
    'A guard pull scores no points, so attack as soon as you land.',
  ],
  commonMistakes: [
    'Putting the foot up on the side of their free hand, which can catch it for a takedown.',
    'Falling away from them instead of sitting underneath.',
    'Jumping onto them, which can wreck their knees.',
  ],
};
