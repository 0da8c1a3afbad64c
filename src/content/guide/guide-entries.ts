import { guideEntry as americana } from './entries/americana';
import { guideEntry as armDragToBack } from './entries/arm-drag-to-back';
import { guideEntry as armTriangle } from './entries/arm-triangle';
import { guideEntry as armbar } from './entries/armbar';
import { guideEntry as backBreakfall } from './entries/back-breakfall';
import { guideEntry as backEscape } from './entries/back-escape';
import { guideEntry as backTakeFromMount } from './entries/back-take-from-mount';
import { guideEntry as bridge } from './entries/bridge';
import { guideEntry as butterflySweep } from './entries/butterfly-sweep';
import { guideEntry as crossCollarChoke } from './entries/cross-collar-choke';
import { guideEntry as doubleLegTakedown } from './entries/double-leg-takedown';
import { guideEntry as doubleUnderPass } from './entries/double-under-pass';
import { guideEntry as elbowKneeEscape } from './entries/elbow-knee-escape';
import { guideEntry as guardPull } from './entries/guard-pull';
import { guideEntry as guillotine } from './entries/guillotine';
import { guideEntry as hipBumpSweep } from './entries/hip-bump-sweep';
import { guideEntry as hipEscape } from './entries/hip-escape';
import { guideEntry as kimura } from './entries/kimura';
import { guideEntry as kneeCutPass } from './entries/knee-cut-pass';
import { guideEntry as osotoGari } from './entries/osoto-gari';
import { guideEntry as pendulumSweep } from './entries/pendulum-sweep';
import { guideEntry as rearNakedChoke } from './entries/rear-naked-choke';
import { guideEntry as scarfHoldEscape } from './entries/scarf-hold-escape';
import { guideEntry as scissorSweep } from './entries/scissor-sweep';
import { guideEntry as sideControlEscape } from './entries/side-control-escape';
import { guideEntry as sideControlToMount } from './entries/side-control-to-mount';
import { guideEntry as singleLegTakedown } from './entries/single-leg-takedown';
import { guideEntry as standingGuardBreak } from './entries/standing-guard-break';
import { guideEntry as straightAnkleLock } from './entries/straight-ankle-lock';
import { guideEntry as technicalStandUp } from './entries/technical-stand-up';
import { guideEntry as toreandoPass } from './entries/toreando-pass';
import { guideEntry as trapAndRoll } from './entries/trap-and-roll';
import { guideEntry as triangleChoke } from './entries/triangle-choke';
import { guideEntry as tripodSweep } from './entries/tripod-sweep';
import type { GuideEntry } from './guide-entry';

/** By technique key. Only the technique screen imports this, which keeps it out of start-up. */
export const GUIDE_ENTRIES: ReadonlyMap<string, GuideEntry> = new Map([
  ['americana', americana],
  ['arm-drag-to-back', armDragToBack],
  ['arm-triangle', armTriangle],
  ['armbar', armbar],
  ['back-breakfall', backBreakfall],
  ['back-escape', backEscape],
  ['back-take-from-mount', backTakeFromMount],
  ['bridge', bridge],
  ['butterfly-sweep', butterflySweep],
  ['cross-collar-choke', crossCollarChoke],
  ['double-leg-takedown', doubleLegTakedown],
  ['double-under-pass', doubleUnderPass],
  ['elbow-knee-escape', elbowKneeEscape],
  ['guard-pull', guardPull],
  ['guillotine', guillotine],
  ['hip-bump-sweep', hipBumpSweep],
  ['hip-escape', hipEscape],
  ['kimura', kimura],
  ['knee-cut-pass', kneeCutPass],
  ['osoto-gari', osotoGari],
  ['pendulum-sweep', pendulumSweep],
  ['rear-naked-choke', rearNakedChoke],
  ['scarf-hold-escape', scarfHoldEscape],
  ['scissor-sweep', scissorSweep],
  ['side-control-escape', sideControlEscape],
  ['side-control-to-mount', sideControlToMount],
  ['single-leg-takedown', singleLegTakedown],
  ['standing-guard-break', standingGuardBreak],
  ['straight-ankle-lock', straightAnkleLock],
  ['technical-stand-up', technicalStandUp],
  ['toreando-pass', toreandoPass],
  ['trap-and-roll', trapAndRoll],
  ['triangle-choke', triangleChoke],
  ['tripod-sweep', tripodSweep],
]);
