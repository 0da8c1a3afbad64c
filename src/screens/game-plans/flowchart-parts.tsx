import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import {
  buildArrowPaths,
  getLabelPoint,
  NODE_HEIGHT,
  NODE_WIDTH,
  type NodeOrigins,
} from '@/domain/game-plan/geometry';
import type { GamePlanEdge, GamePlanNode } from '@/domain/records/game-plan';
import type { Camera } from '@/domain/viewport';
import { Thumbnail } from '@/screens/techniques/thumbnail';
import { colors, radii, sizes, spacing } from '@/theme';
import { flowchartSizes } from '@/theme/game-plans';

import { getDrawingSource } from './node-drawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type OriginsProp = { origins: SharedValue<NodeOrigins> };

type NodeViewProps = OriginsProp & {
  node: GamePlanNode;
  isSelected: boolean;
  isDrawingShown: boolean;
};

// Nodes and labels derive `x` and `y` as numbers. An unchanged number notifies no listener, so a
// drag restyles only the views that move. Their text has a fixed size, because the chart zooms.

export const NodeView = memo(function NodeView({
  node,
  origins,
  isSelected,
  isDrawingShown,
}: NodeViewProps): ReactNode {
  const x = useDerivedValue(() => (origins.get()[node.id] ?? node).x);
  const y = useDerivedValue(() => (origins.get()[node.id] ?? node).y);
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const source = isDrawingShown ? getDrawingSource(node) : null;
  return (
    <Animated.View
      style={[
        styles.node,
        node.position && styles.position,
        isSelected && styles.selected,
        translation,
      ]}
    >
      {source && <Thumbnail source={source} width={flowchartSizes.nodeDrawingWidth} />}
      <AppText
        variant="control"
        isCentered
        allowFontScaling={false}
        numberOfLines={source ? 2 : 5}
        style={styles.nodeText}
      >
        {node.label}
      </AppText>
    </Animated.View>
  );
});

export const EdgeLabel = memo(function EdgeLabel({
  edge,
  origins,
}: OriginsProp & { edge: GamePlanEdge }): ReactNode {
  const x = useDerivedValue(() => getLabelPoint(origins.get(), edge)?.x ?? 0);
  const y = useDerivedValue(() => getLabelPoint(origins.get(), edge)?.y ?? 0);
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View style={[styles.labelAnchor, translation]}>
      <View style={styles.label}>
        <AppText
          variant="caption"
          color="accent"
          isCentered
          allowFontScaling={false}
          numberOfLines={2}
        >
          {edge.label}
        </AppText>
      </View>
    </Animated.View>
  );
});

type ArrowsProps = OriginsProp & { edges: readonly GamePlanEdge[]; camera: SharedValue<Camera> };

/**
 * All arrows, in one SVG of the viewport's size. Android rasterizes an SVG into a bitmap, which
 * at the size of a large plan would not fit in memory.
 */
export function Arrows({ edges, origins, camera }: ArrowsProps): ReactNode {
  const paths = useDerivedValue(() => buildArrowPaths(origins.get(), edges, camera.get()));
  const lineProps = useAnimatedProps(() => ({
    d: paths.get().lines,
    strokeWidth: Math.max(sizes.hairline, flowchartSizes.arrowWidth * camera.get().scale),
  }));
  const arrowheadProps = useAnimatedProps(() => ({ d: paths.get().arrowheads }));
  return (
    <Svg width="100%" height="100%">
      <AnimatedPath animatedProps={lineProps} fill="none" stroke={colors.displaySecondary} />
      <AnimatedPath animatedProps={arrowheadProps} fill={colors.displaySecondary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  node: {
    position: 'absolute',
    width: NODE_WIDTH,
    height: NODE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  position: { borderColor: colors.controlInactive, backgroundColor: colors.control },
  selected: { borderColor: colors.accent },
  nodeText: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  labelAnchor: {
    position: 'absolute',
    left: -flowchartSizes.labelWidth / 2,
    top: -flowchartSizes.labelHeight / 2,
    width: flowchartSizes.labelWidth,
    height: flowchartSizes.labelHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.displayInactive,
  },
});
