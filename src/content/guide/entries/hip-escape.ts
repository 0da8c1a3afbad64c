import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Hip escape',
  summary: 'Push off the mat to move your hips away and make room for your legs.',
  captions: [
    'Lie on your back with your heels close to your hips, your elbows in and your hands up as frames.',
    'Press into your left foot to lift your hips, and turn onto your right shoulder.',
    'Push off that foot and send your hips back. Fold at the waist, hands reaching toward your knees.',
    'Draw your right knee into the space and turn onto your back. Repeat on the other side.',
  ],
  keyDetails: [
    'Your weight rests on one foot and the opposite shoulder, which leaves your hips free to travel.',
    'Your hands hold the distance. It is your hips that move away.',
    'Finish each push fully on your side, folded like a shrimp.',
  ],
  commonMistakes: [
    'Staying flat on your back.',
    'Dragging your hips instead of lifting them first.',
    'Starting with your feet so far away that there is nothing left to push.',
  ],
};
