// Draws the app icon, a dot-matrix M above a belt, in each size that app.config.ts names.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { beltColors, colors } from '@/theme/colors';

const CANVAS_SIZE = 1024;
const LETTER_ROWS = ['X...X', 'XX.XX', 'X.X.X', 'X...X', 'X...X'];
const CELL_PITCH = 104;
const CELL_SIZE = 92;

type IconOptions = { scale: number; background?: string; isMonochrome?: boolean };

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawIcon({ scale, background, isMonochrome }: IconOptions): string {
  const cells = LETTER_ROWS.flatMap((row, rowIndex) =>
    [...row].map((cell, columnIndex) => {
      const litColor = isMonochrome ? 'white' : colors.displayActive;
      const unlitColor = isMonochrome ? 'none' : colors.displayInactive;
      return drawRectangle(
        258 + columnIndex * CELL_PITCH,
        184 + rowIndex * CELL_PITCH,
        CELL_SIZE,
        CELL_SIZE,
        cell === 'X' ? litColor : unlitColor,
        14,
      );
    }),
  );
  const belt = isMonochrome
    ? [
        drawRectangle(258, 748, 300, 92, 'white', 14),
        drawRectangle(584, 748, 26, 92, 'white'),
        drawRectangle(636, 748, 26, 92, 'white'),
        drawRectangle(714, 748, 52, 92, 'white', 14),
      ]
    : [
        drawRectangle(258, 748, 508, 92, beltColors.blue, 14),
        drawRectangle(558, 748, 156, 92, beltColors.rankBar),
        drawRectangle(584, 748, 26, 92, beltColors.white),
        drawRectangle(636, 748, 26, 92, beltColors.white),
      ];
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${background ? drawRectangle(0, 0, CANVAS_SIZE, CANVAS_SIZE, background) : ''}
    <g transform="translate(${offset} ${offset}) scale(${scale})">${[...cells, ...belt].join('')}</g>
  </svg>`;
}

function writeIcon(fileName: string, width: number, options: IconOptions): void {
  const image = new Resvg(drawIcon(options), { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}

writeIcon('icon.png', 1024, { scale: 1, background: colors.background });
writeIcon('adaptive-icon.png', 1024, { scale: 0.7 });
writeIcon('monochrome-icon.png', 1024, { scale: 0.7, isMonochrome: true });
writeIcon('splash-icon.png', 512, { scale: 1 });
writeIcon('notification-icon.png', 96, { scale: 1.4, isMonochrome: true });
writeIcon('favicon.png', 96, { scale: 1.3, background: colors.background });
