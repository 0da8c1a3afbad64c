import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

type GridPatternProps = { shape: 'dots' | 'lines'; pitch: number; color: string };

/** Tiles its parent with a grid. */
export function GridPattern({ shape, pitch, color }: GridPatternProps): ReactNode {
  const patternId = useId().replace(/\W/g, '');
  const center = pitch / 2;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={pitch} height={pitch} patternUnits="userSpaceOnUse">
            {shape === 'dots' ? (
              <Circle cx={center} cy={center} r={1} fill={color} />
            ) : (
              <Path d={`M${center} 0V${pitch}M0 ${center}H${pitch}`} stroke={color} />
            )}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
