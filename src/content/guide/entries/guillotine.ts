import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Guillotine from closed guard',
  summary:
    'Wrap a lowered head, then lift your wrist into the neck while your legs hold their body away.',
  captions: [
    'When their head drops, open your guard and sit up on your left hand. Slide your hips back.',
    'Reach your right arm over their neck and wrap it under their chin, with their head under your armpit.',
    'Seen from the other side: grip your right wrist with your left hand and draw it up under their chin.',
    'Lie back and close your guard. Push their hips away, lift your wrist and crunch to your right.',
  ],
  keyDetails: [
    'Use the thumb side of your wrist, not the middle of your forearm.',
    'Press down on the back of their head with your armpit and ribs.',
    'Close your guard high, so they cannot jump past your legs.',
  ],
  commonMistakes: [
    'Falling back before your hands are joined.',
    'Arching flat and pulling the head, which lets it slip out.',
    'Holding on after they have passed your guard.',
  ],
  safety:
    'A guillotine presses on the windpipe and can strain the neck. Tighten slowly, never twist or yank the head, and let go at once if they tap, gurgle or go limp. If they pass out, get help at once.',
};
