import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Scissor sweep from closed guard',
  summary:
    'Load them onto your shin, then tip them over by driving your legs in opposite directions.',
  captions: [
    'Grip their left collar with your left hand and their left sleeve with your right.',
    'Open your guard and turn onto your right hip. Put your left shin across their belly and your right leg flat.',
    'Seen from the other side: pull both grips until their hips rise and your shin carries their weight.',
    'Kick your left leg over as your right leg chops their knee away. Keep the sleeve so they cannot post.',
    'Follow them over with both grips and settle your hips in mount.',
  ],
  keyDetails: [
    'Move your hips back as you turn, to make room for your shin.',
    'Hook your top foot around their far side and keep that knee higher than the foot.',
    'Your bottom leg slides along the mat and meets them at the knee.',
  ],
  commonMistakes: [
    'Scissoring while they still sit on their heels.',
    'Staying flat on your back.',
    'Letting go of the sleeve, so they post that hand.',
  ],
};
