/** A binary raster: 1 inside the shape and 0 outside. */
export type Mask = { width: number; height: number; pixels: Uint8Array };

export type Rectangle = { left: number; top: number; width: number; height: number };

/** Values from 0 to 1 over a rectangle of a raster. */
export type CoverageField = Rectangle & { values: Float32Array };

export function createMask({ width, height }: { width: number; height: number }): Mask {
  return { width, height, pixels: new Uint8Array(width * height) };
}

export function fillEllipse(
  mask: Mask,
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
): void {
  const lastRow = Math.min(mask.height - 1, centerY + radiusY);
  for (let y = Math.max(0, Math.ceil(centerY - radiusY)); y <= lastRow; y++) {
    const halfWidth = radiusX * Math.sqrt(Math.max(0, 1 - ((y - centerY) / radiusY) ** 2));
    const lastColumn = Math.min(mask.width - 1, centerX + halfWidth);
    for (let x = Math.max(0, Math.ceil(centerX - halfWidth)); x <= lastColumn; x++) {
      mask.pixels[y * mask.width + x] = 1;
    }
  }
}

/** Returns the bounding rectangle of the set pixels, or null for an empty mask. */
export function findMaskBounds({ width, height, pixels }: Mask): Rectangle | null {
  let left = width;
  let right = -1;
  let top = height;
  let bottom = -1;
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    const firstColumn = row.indexOf(1);
    if (firstColumn < 0) continue;
    left = Math.min(left, firstColumn);
    right = Math.max(right, row.lastIndexOf(1));
    top = Math.min(top, y);
    bottom = y;
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Box-blurs each row of `source` and writes it as a column of `target`. */
function blurAndTranspose(
  source: Float32Array,
  target: Float32Array,
  rowLength: number,
  radius: number,
): void {
  const rowCount = source.length / rowLength;
  const weight = 1 / (2 * radius + 1);
  for (let row = 0; row < rowCount; row++) {
    const start = row * rowLength;
    let sum = 0;
    for (let column = -radius; column < rowLength; column++) {
      if (column + radius < rowLength) sum += source[start + column + radius]!;
      if (column > radius) sum -= source[start + column - radius - 1]!;
      if (column >= 0) target[column * rowCount + row] = sum * weight;
    }
  }
}

/** Applies two box blurs to the occupied rectangle of `mask`. Returns null for an empty mask. */
export function blurMask(mask: Mask, radius: number): CoverageField | null {
  const bounds = findMaskBounds(mask);
  if (!bounds) return null;
  const margin = radius + 1;
  const width = bounds.width + 2 * margin;
  const height = bounds.height + 2 * margin;
  const values = new Float32Array(width * height);
  for (let row = 0; row < bounds.height; row++) {
    const start = (bounds.top + row) * mask.width + bounds.left;
    values.set(mask.pixels.subarray(start, start + bounds.width), (row + margin) * width + margin);
  }
  const transposed = new Float32Array(values.length);
  for (let pass = 0; pass < 2; pass++) {
    blurAndTranspose(values, transposed, width, radius);
    blurAndTranspose(transposed, values, height, radius);
  }
  return { left: bounds.left - margin, top: bounds.top - margin, width, height, values };
}
