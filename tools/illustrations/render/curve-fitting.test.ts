import { Resvg } from '@resvg/resvg-js';

import { fitClosedPath } from './curve-fitting';
import type { Point2 } from '../math/vector';

const POINT_COUNT = 600;
/** Radius 100, centred at (200, 200). */
const circle = Array.from({ length: POINT_COUNT + 1 }, (_, index): Point2 => {
  const angle = (2 * Math.PI * index) / POINT_COUNT;
  return [200 + 100 * Math.cos(angle), 200 + 100 * Math.sin(angle)];
});

describe('fitClosedPath', () => {
  it('encloses the area of the ring', () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><path d="${fitClosedPath(circle, 1)}"/></svg>`;
    const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    const opaqueCount = pixels.filter((value, index) => index % 4 === 3 && value > 127).length;
    expect(Math.abs(opaqueCount / (Math.PI * 100 ** 2) - 1)).toBeLessThan(0.02);
  });

  it('writes a circle in under 120 bytes', () => {
    expect(fitClosedPath(circle, 1).length).toBeLessThan(120);
  });

  it('writes fewer bytes at a larger tolerance', () => {
    expect(fitClosedPath(circle, 3).length).toBeLessThan(fitClosedPath(circle, 0.5).length);
  });
});
