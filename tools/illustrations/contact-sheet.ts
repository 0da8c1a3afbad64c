import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { CACHE_DIRECTORY } from './catalog';
import {
  DRAWING_BACKGROUND,
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  MAT_GRADIENT,
  type Drawing,
  type DrawingPath,
} from '../../src/content/drawings/drawing';

export type SheetCell = { drawing: Drawing; caption: string };

const CELL_WIDTH = 600;
const PICTURE_HEIGHT = (CELL_WIDTH * DRAWING_HEIGHT) / DRAWING_WIDTH;
const CAPTION = { fontSize: 17, lineHeight: 21, lineCount: 3, charactersPerLine: 62 };
const CELL_HEIGHT = PICTURE_HEIGHT + CAPTION.lineHeight * CAPTION.lineCount + 8;
const GAP = 8;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function formatPath({
  d,
  fill,
  fillOpacity = 1,
  stroke = 'none',
  strokeWidth = 0,
}: DrawingPath): string {
  return `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function formatCell({ drawing, caption }: SheetCell, x: number, y: number): string {
  const { cx, cy, rx, ry } = drawing.mat;
  const lines = caption.match(new RegExp(`.{1,${CAPTION.charactersPerLine}}(\\s|$)`, 'g')) ?? [];
  const text = lines.map((line, index) => {
    const baseline = PICTURE_HEIGHT + CAPTION.lineHeight * (index + 1);
    return `<text x="8" y="${baseline}">${escapeXml(line)}</text>`;
  });
  return `<g transform="translate(${x} ${y})">
    <g transform="scale(${CELL_WIDTH / DRAWING_WIDTH})" fill-rule="evenodd" stroke-linejoin="round">
      <rect width="${DRAWING_WIDTH}" height="${DRAWING_HEIGHT}" fill="${DRAWING_BACKGROUND}"/>
      <ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="url(#mat)"/>
      ${drawing.paths.map(formatPath).join('')}
    </g>
    <g fill="#FFFFFF" font-family="DejaVu Sans, Arial, sans-serif" font-size="${CAPTION.fontSize}">${text.join('')}</g>
  </g>`;
}

/** Writes the cells as one PNG in the cache directory and returns its path. */
export function writeContactSheet(name: string, cells: readonly SheetCell[]): string {
  const columnCount = Math.min(3, Math.ceil(Math.sqrt(cells.length)));
  const width = columnCount * (CELL_WIDTH + GAP) - GAP;
  const height = Math.ceil(cells.length / columnCount) * CELL_HEIGHT;
  const content = cells.map((cell, index) =>
    formatCell(
      cell,
      (index % columnCount) * (CELL_WIDTH + GAP),
      Math.floor(index / columnCount) * CELL_HEIGHT,
    ),
  );
  const { color, innerOffset, innerOpacity } = MAT_GRADIENT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="mat">
      <stop offset="${innerOffset}" stop-color="${color}" stop-opacity="${innerOpacity}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    ${content.join('')}
  </svg>`;

  const zoom = cells.length === 1 ? 1.5 : 1;
  const image = new Resvg(svg, {
    background: '#000000',
    fitTo: { mode: 'zoom', value: zoom },
  }).render();
  const filePath = path.join(CACHE_DIRECTORY, `${name}.png`);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(filePath, image.asPng());
  return filePath;
}
