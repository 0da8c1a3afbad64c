import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Bridge',
  summary: 'Drive your hips up and over one shoulder to unbalance someone who is pinning you.',
  captions: [
    'Lie on your back and pull your heels close to your hips, about shoulder width apart. Keep your elbows in.',
    'Drive through your feet and lift your hips as high as they will go.',
    'Turn onto your right shoulder. Look over it and reach across with your left arm, hips still high.',
    'Seen from the other side: lower your hips, then bridge over your left shoulder and reach with your right arm.',
  ],
  keyDetails: [
    'Go up first, then over.',
    'Your shoulder takes the weight, never your neck.',
    'The power comes from your legs and hips, so the closer your heels, the higher the bridge.',
  ],
  commonMistakes: [
    'Rolling sideways with your hips low.',
    'Bridging straight back onto your head.',
    'Pushing with your arms instead of your hips.',
  ],
};
