import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { type Drawing, DRAWING_HEIGHT, DRAWING_WIDTH, MAT_GRADIENT } from './drawing';

function DrawingSvg({ drawing }: { drawing: Drawing }): ReactNode {
  // useId returns punctuation that is not valid in a url(#id) reference.
  const gradientId = `mat${useId().replace(/\W/g, '')}`;
  const { color, innerOffset, innerOpacity } = MAT_GRADIENT;
  return (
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
  );
}

type DrawingViewProps = {
  /** While it is undefined the view is empty, at its final size. */
  drawing: Drawing | undefined;
  /** Omit it for a thumbnail beside its name, which a screen reader then skips. */
  accessibilityLabel?: string;
};

/** Fills the width of its parent at the aspect ratio of the drawings. */
export const DrawingView = memo(function DrawingView({
  drawing,
  accessibilityLabel,
}: DrawingViewProps): ReactNode {
  const isExposed = drawing !== undefined && accessibilityLabel !== undefined;
  return (
    <View
      accessible={isExposed}
      aria-hidden={!isExposed}
      role="img"
      aria-label={accessibilityLabel}
      style={styles.frame}
    >
      <View style={StyleSheet.absoluteFill}>{drawing && <DrawingSvg drawing={drawing} />}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT, pointerEvents: 'none' },
});
