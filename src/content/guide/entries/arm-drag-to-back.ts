import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Arm drag from closed guard',
  summary: 'Pull one arm across your body and climb around the shoulder that it leaves open.',
  captions: [
    'Hold their left wrist with your right hand. Cup the same arm above the elbow with your left.',
    'Pull your knees in and drag the arm across to your left, until their elbow passes your centre line.',
    'Slide your hips out and rise onto your left elbow. Reach over their back and hold their far armpit.',
    'Climb onto their back and swing your right leg over. Hook both heels inside their thighs.',
    'Sit back with them in a seatbelt: left arm over the shoulder, right arm under the armpit.',
  ],
  keyDetails: [
    'Press your chest behind their shoulder so the arm cannot come back.',
    'Move yourself around them as much as you pull them past you.',
    'Your bottom leg is already in place to become the first hook.',
  ],
  commonMistakes: [
    'Dragging at the wrist alone, which lets the elbow bend and slip back.',
    'Staying flat on your back after the drag.',
    'Climbing so high that you slide off over their head.',
  ],
};
