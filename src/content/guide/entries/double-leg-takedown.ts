import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Double leg',
  summary: 'Drop under their arms, catch both legs and drive them sideways to the mat.',
  captions: [
    'With your left foot forward, bend your knees to drop below their arms. Keep your back straight.',
    'Step in deep and drop your left knee. Grab behind both knees, with your head up and tight to their side.',
    'Step your right foot out and drive to your left. Push with your head and pull their legs to your right.',
    'Follow them down with your shoulder on their stomach. Land with both of their legs off to your right.',
    'Let go of the legs, move up chest to chest and control their head and far arm in side control.',
  ],
  keyDetails: [
    'Shoot only when you are close enough to touch them, and clear their hands first.',
    'Keep your hips under your shoulders, so that your legs do the driving.',
    'Finish with your head on one side of their body and your legs on the other.',
  ],
  commonMistakes: [
    'Bending at the waist with your head down, which invites a guillotine or a sprawl.',
    'Stopping on your knees.',
    'Driving straight ahead and landing in their guard.',
  ],
};
