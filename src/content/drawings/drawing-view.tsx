import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  DRAWING_BACKGROUND,
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  MAT_GRADIENT,
  type Drawing,
} from './drawing';

type DrawingViewProps = { drawing: Drawing; accessibilityLabel: string };

/** Fills the width of its parent at the aspect ratio of the drawings. */
export const DrawingView = memo(function DrawingView({
  drawing,
  accessibilityLabel,
}: DrawingViewProps): ReactElement {
  // useId returns punctuation that is not valid in a url(#id) reference.
  const gradientId = `mat${useId().replace(/\W/g, '')}`;
  const { color, innerOffset, innerOpacity } = MAT_GRADIENT;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.card}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={innerOffset} stopColor={color} stopOpacity={innerOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse {...drawing.mat} fill={`url(#${gradientId})`} />
        {drawing.paths.map((path, index) => (
          <Path key={index} {...path} fillRule="evenodd" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    width: '100%',
    aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT,
    backgroundColor: DRAWING_BACKGROUND,
    overflow: 'hidden',
  },
});
