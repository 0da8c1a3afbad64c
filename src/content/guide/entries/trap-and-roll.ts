import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Trap and roll from mount',
  summary: 'Take away the arm and foot on one side, then bridge and roll them over that side.',
  captions: [
    'Pin their left wrist to your chest with your left hand. Grip above the same elbow with your right.',
    'Step your right foot outside their ankle to trap it. Bring both heels close to your hips.',
    'Drive your hips up high and look over your right shoulder, so their weight tips forward.',
    'Roll over that shoulder and onto your knees. They have no hand or foot there to stop you.',
    'You land in their closed guard. Sit back on your heels and lift your head straight away.',
  ],
  keyDetails: [
    'Trap the arm and the foot on the same side.',
    'Bridge up first and turn second, aiming over your shoulder.',
    'Keep their elbow pulled in until their back touches the mat.',
  ],
  commonMistakes: [
    'Rolling sideways with your hips still on the mat.',
    'Pushing their chest with straight arms, which offers an armbar.',
    'Bridging when they sit high on your chest, where your hips cannot lift them.',
  ],
};
