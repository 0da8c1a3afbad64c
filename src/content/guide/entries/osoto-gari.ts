import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Osoto gari',
  summary: 'Put their weight on one heel, then reap that leg from behind.',
  captions: [
    'Grip their left lapel with your right hand and their right sleeve, at the elbow, with your left.',
    'Step your left foot outside their right. Pull the sleeve and drive the lapel to tip them onto that heel.',
    'Keep your chest against theirs and swing your right leg through, past their right leg.',
    'Seen from the other side: reap back, thigh against thigh. Your chest goes down as your leg goes up.',
    'Hold the sleeve up as they land, then put your right knee on their belly with your left foot out wide.',
  ],
  keyDetails: [
    'Break their balance first: the leg you reap must be carrying their weight.',
    'Keep your head ahead of your hips and your standing knee slightly bent. Point the toes of the reaping foot.',
    'Practise with a partner who can breakfall, and keep the sleeve to protect their head.',
  ],
  commonMistakes: [
    'Stepping in while leaning back, which lets them throw you with the same move.',
    'Planting your foot behind them instead of reaping.',
    'Reaping into the side of their knee, which can injure it.',
  ],
};
