import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Elbow-knee escape from mount',
  summary: 'Frame on their hips and free one leg at a time until you have your guard back.',
  captions: [
    'Turn to your right and lay that leg flat. Frame on their hips, right elbow inside their knee.',
    'Shift your hips away and push their knee back. Slide your right knee under their leg to your elbow.',
    'Bring that leg out and hook it over their calf. You now have half guard.',
    'Now the other side: turn to your left, push their other knee back and slide your left knee through.',
    'Square your hips, wrap both legs around their waist and cross your ankles.',
  ],
  keyDetails: [
    'The escaping leg must lie flat, with the knee turned out, to fit under theirs.',
    'Your frame holds them still while your hips move away.',
    'If they post wide to stop a trap and roll, the space for this escape opens.',
  ],
  commonMistakes: [
    'Staying flat on your back.',
    'Letting your elbows drift from your ribs, so they climb to a high mount.',
    'Turning so far that you show them your back.',
  ],
};
