import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Knee drive from side control to mount',
  summary: 'Pin their shoulders, clear their far arm and slide your knee across their belly.',
  captions: [
    'Keep your left arm under their head. Walk your right hand up the mat to lift their far arm.',
    'Lean on their shoulders, raise your hips and slide your right knee across their belly.',
    'Put that knee on the mat, then flick your foot over their hip, clear of their legs.',
    'Centre your weight and sit up in mount, with both knees tight against their ribs.',
  ],
  keyDetails: [
    'Shoulder pressure turns their face away, so they cannot turn in.',
    'Cross above their belt, where their legs cannot reach you.',
    'Stay low for a moment after you land, because that is when they bridge.',
  ],
  commonMistakes: [
    'Swinging the leg over in a wide arc and landing in half guard.',
    'Lifting your chest as the knee crosses.',
    'Leaving their far elbow free to block your knee.',
  ],
};
