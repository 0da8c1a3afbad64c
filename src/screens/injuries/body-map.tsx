import { type ReactNode, useState } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DisplayText } from '@/components/panel/display-text';
import { Touchable } from '@/components/touchable';
import { formatBodyRegion } from '@/domain/injury';
import type { BodyRegion } from '@/domain/records/injury';
import { colors, radii, sizes, spacing } from '@/theme';
import { bodyMapColors, bodyMapOpacities, bodyMapSizes } from '@/theme/injuries';

import {
  type BodyView,
  FIGURE_HEIGHT,
  FIGURE_PARTS,
  FIGURE_WIDTH,
  getBodySide,
  getPartRegion,
  getRegionTarget,
  getRegionView,
  listRegionTargets,
} from './body-figure';

export type RegionColors = Partial<Record<BodyRegion, string>>;

const MIRROR_STATES = [true, false];
/** The side of the square that a thumbnail shows, in the figure's units. */
const THUMBNAIL_EXTENT = 170;

export function getSeverityColor(severity: number): string {
  return bodyMapColors.severities[severity - 1] ?? colors.accent;
}

type FigureProps = { view: BodyView; regionColors: RegionColors; viewBox: string };

function Figure({ view, regionColors, viewBox }: FigureProps): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox} style={styles.figure}>
      <G
        transform={`translate(${FIGURE_WIDTH / 2} 0)`}
        stroke={colors.card}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {FIGURE_PARTS[view].flatMap((part) =>
          MIRROR_STATES.map((isMirrored) => {
            const region = getPartRegion(part, getBodySide(view, isMirrored));
            return (
              <G key={`${part.name}:${isMirrored}`} transform={`scale(${isMirrored ? -1 : 1} 1)`}>
                <Path
                  d={part.outline}
                  fill={regionColors[region] ?? bodyMapColors.body}
                  strokeWidth={bodyMapSizes.outlineStroke}
                />
                {part.detail ? (
                  <Path
                    d={part.detail}
                    fill="none"
                    strokeWidth={bodyMapSizes.detailStroke}
                    strokeOpacity={bodyMapOpacities.detail}
                  />
                ) : null}
              </G>
            );
          }),
        )}
      </G>
    </Svg>
  );
}

function toPercentage(length: number, total: number): DimensionValue {
  return `${(100 * length) / total}%`;
}

type BodyMapProps = {
  view: BodyView;
  regionColors: RegionColors;
  onPressRegion: (region: BodyRegion) => void;
  /** Must give the map a width; its height follows. */
  style: StyleProp<ViewStyle>;
};

/** One view of the figure, to be drawn on a card. Each region is a button. */
export function BodyMap({ view, regionColors, onPressRegion, style }: BodyMapProps): ReactNode {
  const [pressedRegion, setPressedRegion] = useState<BodyRegion | null>(null);
  return (
    <View role="group" aria-label={`Body map, ${view}`} style={[styles.map, style]}>
      <Figure
        view={view}
        viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
        regionColors={
          pressedRegion ? { ...regionColors, [pressedRegion]: bodyMapColors.pressed } : regionColors
        }
      />
      <View aria-hidden style={styles.sides}>
        {MIRROR_STATES.map((isMirrored) => (
          <DisplayText key={String(isMirrored)} color="secondaryText">
            {getBodySide(view, isMirrored)}
          </DisplayText>
        ))}
      </View>
      {listRegionTargets(view).map(({ region, x, y, width, height }) => (
        <Touchable
          key={region}
          aria-label={formatBodyRegion(region)}
          onPress={() => onPressRegion(region)}
          onPressIn={() => setPressedRegion(region)}
          onPressOut={() => setPressedRegion(null)}
          style={{
            position: 'absolute',
            left: toPercentage(x, FIGURE_WIDTH),
            top: toPercentage(y, FIGURE_HEIGHT),
            width: toPercentage(width, FIGURE_WIDTH),
            height: toPercentage(height, FIGURE_HEIGHT),
          }}
        />
      ))}
    </View>
  );
}

type RegionThumbnailProps = { region: BodyRegion; color: string; size?: number };

/** A decorative close-up of the figure around `region`. */
export function RegionThumbnail({
  region,
  color,
  size = bodyMapSizes.thumbnail,
}: RegionThumbnailProps): ReactNode {
  const { x, y, width, height } = getRegionTarget(region);
  const getCropStart = (center: number, total: number): number =>
    Math.min(total - THUMBNAIL_EXTENT, Math.max(0, center - THUMBNAIL_EXTENT / 2));
  const left = getCropStart(x + width / 2, FIGURE_WIDTH);
  const top = getCropStart(y + height / 2, FIGURE_HEIGHT);
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <Figure
        view={getRegionView(region)}
        viewBox={`${left} ${top} ${THUMBNAIL_EXTENT} ${THUMBNAIL_EXTENT}`}
        regionColors={{ [region]: color }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT },
  figure: { position: 'absolute' },
  sides: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
});
