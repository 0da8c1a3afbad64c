import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Straight ankle lock from single leg X',
  summary:
    'Control one leg with both of yours, then bend the foot back over the edge of your wrist.',
  captions: [
    'Wrap their left ankle and put your right foot on their hip. Lift your hips to tip them backward.',
    'As they land, sit up and pinch your knees around their leg. Keep your right foot on the outside of the hip.',
    'Trap their foot in your armpit. Slide your right wrist under their Achilles tendon and join your hands.',
    'Push on their hip with your foot. Drive your hips forward and slowly arch back, toward your right side.',
  ],
  keyDetails: [
    'Slide back along the shin until their foot catches behind your armpit.',
    'The bony edge of your wrist goes under the Achilles tendon.',
    'Clamp your elbow to your ribs before you arch.',
  ],
  commonMistakes: [
    'Gripping the calf instead of the ankle.',
    'Leaving your knees open, so they sit up and climb over you.',
    'Letting your foot cross their centre line. That reaps the knee, which many rule sets ban.',
  ],
  safety:
    'Arch slowly and keep their knee in line: never twist the heel. Let go the moment they tap or call out, or if they start to spin. Ask your coach before using leg locks in sparring.',
};
