import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatCountdown } from '@/domain/countdown';
import { type ColorName, colors } from '@/theme';

/** Each glyph as its seven rows of cells, top first. */
const GLYPHS: Record<string, string> = {
  '0': '.###. #...# #...# #...# #...# #...# .###.',
  '1': '..#.. .##.. ..#.. ..#.. ..#.. ..#.. .###.',
  '2': '.###. #...# ....# ..##. .#... #.... #####',
  '3': '.###. #...# ....# ..##. ....# #...# .###.',
  '4': '...#. ..##. .#.#. #..#. ##### ...#. ...#.',
  '5': '##### #.... ####. ....# ....# #...# .###.',
  '6': '..##. .#... #.... ####. #...# #...# .###.',
  '7': '##### ....# ...#. ..#.. .#... .#... .#...',
  '8': '.###. #...# #...# .###. #...# #...# .###.',
  '9': '.###. #...# #...# .#### ....# ...#. .##..',
  ':': '. . # . # . .',
};
const ROW_COUNT = 7;
/** The lit share of a cell's side. */
const CELL_FILL = 0.9;

/** Returns the lit cells of `text` as one SVG path, in units of a cell. */
function createCellPath(text: string): { path: string; columnCount: number } {
  const glyphs = [...text].map((character) => GLYPHS[character]?.split(' ') ?? []);
  const rows = Array.from({ length: ROW_COUNT }, (_, y) => glyphs.map((rows) => rows[y]).join('.'));
  const cells = rows.flatMap((row, y) =>
    [...row].map((cell, x) =>
      cell === '#' ? `M${x} ${y}h${CELL_FILL}v${CELL_FILL}h-${CELL_FILL}z` : '',
    ),
  );
  return { path: cells.join(''), columnCount: rows[0]?.length ?? 0 };
}

type DisplayClockProps = {
  remainingMs: number;
  color?: ColorName;
  /** Must give the clock a height, directly or by flex. The digits scale to fit, centred. */
  style: StyleProp<ViewStyle>;
};

/** A large dot-matrix countdown. Its spoken label is "3:42 left", for example. */
export function DisplayClock({
  remainingMs,
  color = 'displayActive',
  style,
}: DisplayClockProps): ReactNode {
  const text = formatCountdown(remainingMs);
  const { path, columnCount } = createCellPath(text);
  return (
    <View accessible role="timer" aria-label={`${text} left`} style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columnCount} ${ROW_COUNT}`}
        style={{ position: 'absolute' }}
      >
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
}
