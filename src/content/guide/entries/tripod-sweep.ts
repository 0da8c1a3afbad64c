import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Tripod sweep',
  summary:
    'Block both feet of a standing partner and push their hip, so that they cannot step back.',
  captions: [
    'With your feet on their hips, hold their left sleeve in your left hand and cup their left heel with your right.',
    'Keep your right foot on their hip. Drop your left foot and hook it behind their other leg, below the knee.',
    'Push the hip away while you pull the heel and your hook toward you. Release the sleeve as they fall.',
    'Keep hold of the ankle. Post your left hand, plant your right foot and lift your hips to stand up.',
    'Stand with their foot held off the mat and control the other knee, ready to pass.',
  ],
  keyDetails: [
    'The pushing foot and the hand on the heel work on the same leg.',
    'Push and pull at the same moment.',
    'A foot held off the mat stops them getting up before you do.',
  ],
  commonMistakes: [
    'Pushing before both of their legs are blocked, so that they simply step back.',
    'Hooking with a loose foot. Pull your toes toward your shin.',
    'Staying on your back after they fall. The sweep counts only once you are on top.',
  ],
};
