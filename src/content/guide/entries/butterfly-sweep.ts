import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Butterfly sweep with an underhook',
  summary: 'Trap one arm, fall to that side and lift their opposite thigh with your hook.',
  captions: [
    'Sit up with your head in front of your hips and both insteps hooked inside their thighs.',
    'Scoot in close. Pass your right arm under their armpit and hold their back.',
    'Seen from the other side: pull their right elbow tight with your left hand so they cannot post.',
    'Fall onto your left shoulder, lift with your right hook and push off the mat with your left foot.',
    'Follow your hook over into mount. Keep the underhook and settle your chest on theirs.',
  ],
  keyDetails: [
    'Lift on the underhook side and fall toward the trapped arm.',
    'Keep the hooking foot flexed so it stays on their thigh.',
    'Much of the power comes from your bottom foot driving off the mat.',
  ],
  commonMistakes: [
    'Falling flat on your back instead of onto your shoulder.',
    'Sweeping from too far away.',
    'Losing the arm, so they post that hand.',
  ],
};
