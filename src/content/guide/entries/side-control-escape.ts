import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Frame and hip escape from side control',
  summary: 'Make space with frames and a bridge, then fill it with your knee and recover guard.',
  captions: [
    'Set your left forearm under their neck and your right on their hip. Plant both feet close in.',
    'Bridge up and into them to lift their weight off your chest.',
    'Keep the frames in place and shoot your hips away, turning onto your right side.',
    'Slide your right knee into the gap, shin across their hips, and turn to face them.',
    'Bring that leg out around their waist, throw the other over and cross your ankles.',
  ],
  keyDetails: [
    'Frame with your forearms, so that bone carries their weight.',
    'Escape your hips as the bridge comes down, before they can settle.',
    'Bring your bottom knee to your bottom elbow to close the gap.',
  ],
  commonMistakes: [
    'Pressing them away with straight arms.',
    'Hugging their back, which holds their weight on you.',
    'Trying to force the knee in before your hips have moved.',
  ],
};
