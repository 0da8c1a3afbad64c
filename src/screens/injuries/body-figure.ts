import { BODY_REGIONS, type BodyRegion } from '@/domain/records/injury';

// Only the half of the figure at x >= 0 is defined; the other half is its mirror image.

export const FIGURE_WIDTH = 250;
export const FIGURE_HEIGHT = 480;

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

export const VIEW_LABELS: Record<BodyView, string> = { front: 'Front', back: 'Back' };

type BodySide = 'left' | 'right';

/** A `BodyRegion` without its side. */
type BodyPart<Region = BodyRegion> = Region extends `${BodySide}-${infer Part}` ? Part : Region;

type Rectangle = { x: number; y: number; width: number; height: number };

export type FigurePart = {
  name: BodyPart;
  /** A path that starts at x = -1 is left open, so that no outline runs down the centre line. */
  outline: string;
  /** Muscle lines, stroked over the outline's fill. */
  detail?: string;
  /** The touch target, which reaches into the space around the figure. A lower one covers a higher one. */
  target: Rectangle;
};

function createTarget(left: number, top: number, right: number, bottom: number): Rectangle {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

const HEAD: FigurePart = {
  name: 'head',
  outline:
    'M-1 4C13 4 21.5 12 21.5 27L21.3 31C25.5 28.5 26 34 24.8 38.5C24 42 22.5 45 19.8 45C18.5 56 9 66-1 66',
  target: createTarget(0, 0, 70, 54),
};

const SHOULDER: FigurePart = {
  name: 'shoulder',
  outline:
    'M35 90C43 85 55 85.5 62 93C70 101 72 116 70 133C61 129 53 123 47 115C44 105 41 97 35 90Z',
  target: createTarget(40, 84, 125, 128),
};

const UPPER_ARM: FigurePart = {
  name: 'upper-arm',
  outline: 'M47 112L68 118C75 134 79 152 78 172L58 180C51 167 46 151 45 134Z',
  detail: 'M62 129C69 141 72 156 70 169',
  target: createTarget(47, 128, 125, 164),
};

const ELBOW: FigurePart = {
  name: 'elbow',
  outline:
    'M56 173C63 175 73 171 78 164C82 170 85 177 87 186C81 193 70 196 62 194C59 187 57 180 56 173Z',
  target: createTarget(47, 164, 125, 198),
};

const FOREARM: FigurePart = {
  name: 'forearm',
  outline: 'M61 188L86 181C91 197 93 217 98 237L83 242C76 227 65 211 61 188Z',
  detail: 'M76 195C79 208 85 222 89 234',
  target: createTarget(56, 198, 125, 230),
};

const WRIST: FigurePart = {
  name: 'wrist',
  outline:
    'M82 239C87 239 93 237 97 233C98 239 100 244 102 249C98 253 91 255 86 255C85.5 249 84 244 82 239Z',
  target: createTarget(62, 230, 125, 260),
};

const HAND: FigurePart = {
  name: 'hand',
  outline:
    'M86 252L101 247C107 249 112 253 116 258C119 261 123 264 121.5 266.5C120 269 115 266 112 263.5L110 264L117 284C118 288 114 290 112 287C113.5 293 108 295 106 290.5C106.5 296 101 296.5 99.5 291.5C99 295 94.5 294.5 93.5 290C91 280 85 268 86 252Z',
  detail: 'M112 287L106.5 273M106 290.5L101 275M99.5 291.5L95.5 277',
  target: createTarget(62, 260, 125, 316),
};

const KNEE: FigurePart = {
  name: 'knee',
  outline:
    'M12.5 327C18 335 24 331 28 326C32 330 38 329 42 321C42 332 41 342 42.5 354C39 361 33 365 28.5 365C23 365 18 361 15.5 355C15 345 12.5 337 12.5 327Z',
  target: createTarget(0, 320, 90, 368),
};

const ANKLE: FigurePart = {
  name: 'ankle',
  outline:
    'M22.5 428C27 431 35 431 39.5 428C39 436 41 441 41 447C41 449 40.5 451 40 453L22 453C20 448 20.5 444 21.5 440C22.5 436 22.7 432 22.5 428Z',
  target: createTarget(0, 416, 90, 450),
};

const LOWER_LEG = {
  outline:
    'M16 350L42 349C47 363 49 378 46.5 393C44 408 40.5 420 39.5 434L22.5 434C22 418 15 404 13 389C11.5 376 14 362 16 350Z',
  target: createTarget(0, 368, 90, 416),
};

const FOOT_TARGET = createTarget(0, 450, 90, FIGURE_HEIGHT);

const NECK_OUTLINE = 'M-1 48L16 48C15.5 57 15.5 64 18 69C25 77 37 81 50 88L30 108L-1 108';
const ARM = [UPPER_ARM, FOREARM, HAND, WRIST];

/** In painting order: a later part covers the edge of an earlier one. */
export const FIGURE_PARTS: Record<BodyView, readonly FigurePart[]> = {
  front: [
    {
      name: 'neck',
      outline: NECK_OUTLINE,
      detail: 'M16.5 66C13.5 77 9 86 4 92',
      target: createTarget(0, 54, 40, 94),
    },
    HEAD,
    ...ARM,
    ELBOW,
    { name: 'shin', ...LOWER_LEG, detail: 'M27 365C25 385 28 408 30.5 425' },
    {
      name: 'thigh',
      outline: 'M12 232L45 228C52 258 51 296 41.5 328L38 340L14 338C10 316 2 290 2 254Z',
      detail:
        'M38 246C43 272 39 304 30 326M24 252C20 274 20 300 27 326M21 275C16 290 12 300 10.5 312',
      target: createTarget(0, 264, 62, 320),
    },
    KNEE,
    ANKLE,
    {
      name: 'foot',
      outline:
        'M21.5 451C26 446 35 446 40.5 450C42 457 48 463 51 469C52.5 473 49 475.5 45 476C39 477.5 29 478 24 477C20 476 19.5 472 20 467C20.5 461 20.5 456 21.5 451Z',
      detail: 'M29 477L28.5 470M35.5 477L34.5 470.5M41.5 476.5L40 470.5M46.5 475.5L45 470.5',
      target: FOOT_TARGET,
    },
    {
      name: 'hip',
      outline: 'M14 214L37.5 201C42 212 45 224 46.5 237C38 247 22 256 2 258Z',
      target: createTarget(19, 208, 56, 264),
    },
    {
      name: 'groin',
      outline: 'M-1 216L23 216C20 234 13 250 5 257C3 258.5 1 259-1 259',
      target: createTarget(0, 222, 19, 264),
    },
    {
      name: 'abdomen',
      outline:
        'M0 128L30 128L38 168C34.5 181 35 193 38.5 204C33 212 24 218 18 224C13 229 6 232 0 232Z',
      detail:
        'M20 158C21.5 180 21 204 17.5 224M0 157C7 155 14 155.5 20 158M0 177C7 176 14 176 21 178M0 198C7 198 14 197.5 20.5 196',
      target: createTarget(0, 140, 19, 222),
    },
    {
      name: 'ribs',
      outline: 'M19 128L47 112C49 134 44 156 36.5 178C29 175 23 168 20 158Z',
      detail: 'M44.5 143C39 148 33 150 27 150M41 158C37 161 32 162 28 161',
      target: createTarget(19, 140, 47, 208),
    },
    {
      name: 'chest',
      outline:
        'M0 95C7 90 23 89 37 90.5C43 98 48 108 48 118C45 132 35 142 22 141.5C12 141 4 139 0 134Z',
      target: createTarget(0, 94, 40, 140),
    },
    SHOULDER,
  ],
  back: [
    {
      name: 'neck',
      outline: NECK_OUTLINE,
      detail: 'M7 62C7 74 13 82 25 87',
      target: createTarget(0, 54, 40, 94),
    },
    {
      ...HEAD,
      outline:
        'M-1 4C13 4 21.5 12 21.5 27L21.3 31C25.5 28.5 26 34 24.8 38.5C24 42 22.5 45 19.8 45C17 54 9 57-1 57',
    },
    ...ARM,
    { ...ELBOW, detail: 'M66 182C68 187 74 186 76 180' },
    {
      name: 'calf',
      ...LOWER_LEG,
      detail: 'M29 365L29.5 394M15.5 398C20 408 27 404 29.5 394C32 403 41 405 46 394',
    },
    {
      name: 'hamstring',
      outline: 'M2 240L46 232C52 260 51 296 41.5 328L38 340L14 338C10 316 2 290 2 254Z',
      detail: 'M25 262C28 284 28 306 28 328M40 258C44 278 43 298 39 316',
      target: createTarget(0, 264, 62, 320),
    },
    {
      ...KNEE,
      outline:
        'M12.5 327C20 331 35 330 42 323C42 332 41 342 42.5 354C38 357 33 358 29 363C25 358 20 358 15.5 355C15 345 12.5 337 12.5 327Z',
      detail: 'M21 343C26 345 31 345 36 343',
    },
    ANKLE,
    {
      name: 'foot',
      outline:
        'M21.5 452C26 449 35 449 40.5 452C41.5 459 47 464 49 469C50 473 46 475 41 475.5C36 478 27 478 23 476C18.5 473 20 461 21.5 452Z',
      target: FOOT_TARGET,
    },
    {
      name: 'lower-back',
      outline: 'M0 150L39 164C34.5 180 35 193 38.5 205L30 222L0 226Z',
      detail: 'M16 176C17 188 15 200 11 211',
      target: createTarget(0, 168, 47, 212),
    },
    {
      name: 'hip',
      outline:
        'M0 220C8 210 24 203 38 204C43 215 47 230 47 244C44 257 32 264 19 263.5C9 263 2 259 0 252Z',
      target: createTarget(0, 212, 56, 264),
    },
    {
      name: 'ribs',
      outline: 'M14 126L47 112C49 134 44 156 36.5 180C28 180 18 176 10 166Z',
      target: createTarget(22, 132, 47, 168),
    },
    {
      name: 'upper-back',
      outline:
        'M0 100C10 99 22 89 38 89C44 98 48 108 48 120C43 130 34 137 25 140C20 155 10 170 0 178Z',
      detail: 'M36 92C26 102 21 118 25 140',
      target: createTarget(0, 94, 40, 168),
    },
    SHOULDER,
  ],
};

/** Seen from the front, the person's left is the unmirrored half; from the back, their right is. */
export function getBodySide(view: BodyView, isMirrored: boolean): BodySide {
  return (view === 'front') === isMirrored ? 'right' : 'left';
}

/** Returns whether `part` is one region across both halves of the figure. */
function isCentralPart({ name }: FigurePart): boolean {
  return BODY_REGIONS.some((region) => region === name);
}

export function getPartRegion(part: FigurePart, side: BodySide): BodyRegion {
  return (isCentralPart(part) ? part.name : `${side}-${part.name}`) as BodyRegion;
}

export type RegionTarget = Rectangle & { region: BodyRegion };

/** Returns one touch target for each region of `view`, measured from the figure's top left. */
export function listRegionTargets(view: BodyView): RegionTarget[] {
  const centerX = FIGURE_WIDTH / 2;
  const targets = FIGURE_PARTS[view].flatMap((part) => {
    const { x, width } = part.target;
    const mirrored = {
      ...part.target,
      region: getPartRegion(part, getBodySide(view, true)),
      x: centerX - x - width,
    };
    if (isCentralPart(part)) {
      return [{ ...mirrored, width: 2 * width }];
    }
    const region = getPartRegion(part, getBodySide(view, false));
    return [mirrored, { ...part.target, region, x: centerX + x }];
  });
  // This is both the stacking order and the order in which a screen reader visits the targets.
  return targets.sort((left, right) => left.y - right.y || left.x - right.x);
}

function findRegionTarget(region: BodyRegion, view: BodyView): RegionTarget | undefined {
  return listRegionTargets(view).find((target) => target.region === region);
}

/** Returns the front view unless `region` is only on the back. */
export function getRegionView(region: BodyRegion): BodyView {
  return findRegionTarget(region, 'front') ? 'front' : 'back';
}

/** Returns the target of `region` in `getRegionView(region)`. */
export function getRegionTarget(region: BodyRegion): RegionTarget {
  const target = findRegionTarget(region, getRegionView(region));
  if (!target) {
    throw new Error(`FIGURE_PARTS has no part for region "${region}"`);
  }
  return target;
}
