import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Triangle from closed guard',
  summary:
    'Lock your legs around their neck and one arm, so your thigh and their shoulder close the choke.',
  captions: [
    'Hold both wrists. Push their left hand into their belly and keep their right arm on your chest.',
    'Lift your hips and throw your right leg over their left shoulder. Cross your ankles behind them.',
    'Seen from the other side: move their arm across and hold your right shin. Left foot on their hip, pivot right.',
    'With your right calf across the back of their neck, close your left knee over your right ankle.',
    'Squeeze your knees together, lift your hips and slowly pull their head down.',
  ],
  keyDetails: [
    'One arm is inside your legs and the other is outside.',
    'Keep their head down with your legs or your shin grip the whole time.',
    'Pivot until you can look into their ear, and hide their outside shoulder behind your leg.',
  ],
  commonMistakes: [
    'Reaching with your legs while your hips stay on the mat.',
    'Locking over your foot instead of your ankle, or pulling on your toes.',
    'Staying square, which lets them stack you.',
  ],
  safety:
    'A triangle can put someone to sleep in seconds. Squeeze slowly and open your legs at once if they tap or go limp. If they pass out, get help at once. Let go if they stack you onto your neck or lift you.',
};
