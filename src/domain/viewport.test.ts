import { constrainCamera, fitCamera, toContentPoint, zoomCamera } from './viewport';

const VIEWPORT = { width: 400, height: 600 };
const LIMITS = { minScale: 0.25, maxScale: 2 };

it('keeps the content under the fingers in place while zooming', () => {
  const camera = { x: 30, y: -50, scale: 0.5 };
  const focalPoint = { x: 120, y: 200 };
  const zoomedCamera = zoomCamera(camera, 2, focalPoint, LIMITS);
  expect(toContentPoint(zoomedCamera, focalPoint)).toEqual(toContentPoint(camera, focalPoint));
});

it('stops zooming at the highest scale', () => {
  expect(zoomCamera({ x: 0, y: 0, scale: 1 }, 10, { x: 0, y: 0 }, LIMITS).scale).toBe(2);
});

it('fits wide content to the width and centres it vertically', () => {
  const bounds = { x: 0, y: 0, width: 800, height: 400 };
  expect(fitCamera(bounds, VIEWPORT, LIMITS.minScale)).toEqual({ x: 0, y: 200, scale: 0.5 });
});

it('does not enlarge small content to fit', () => {
  const bounds = { x: 0, y: 0, width: 100, height: 100 };
  expect(fitCamera(bounds, VIEWPORT, LIMITS.minScale).scale).toBe(1);
});

it('brings content that was panned out of view back to the centre', () => {
  const bounds = { x: 0, y: 0, width: 100, height: 100 };
  const camera = constrainCamera({ x: 5000, y: 5000, scale: 1 }, bounds, VIEWPORT);
  expect(camera).toEqual({ x: 200, y: 300, scale: 1 });
});
