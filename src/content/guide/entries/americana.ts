import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Americana from side control',
  summary: 'Pin their bent arm to the mat with a figure-four grip and rotate the shoulder.',
  captions: [
    'Bring your left arm over their head, catch their far wrist and drive it toward the mat.',
    'Pin the wrist with their palm up and their elbow bent. Plant your left elbow beside their ear.',
    'Slide your right hand under their upper arm and grip your own left wrist.',
    'Draw their knuckles along the mat toward their hip, and slowly lift their elbow.',
  ],
  keyDetails: [
    'Grip with your thumbs beside your fingers, and curl both wrists forward.',
    'Bring their elbow down toward their ribs before you lift it.',
    'The back of their hand stays on the mat throughout.',
  ],
  commonMistakes: [
    'Lifting their hand with their elbow, which takes the pressure off.',
    'Leaving your arm under their head.',
    'Raising your chest, so they can turn and straighten the arm.',
  ],
  safety:
    'The shoulder and elbow reach their limit within a few centimetres. Lift slowly, watch for a tap from the free hand or a foot, and let go at once.',
};
