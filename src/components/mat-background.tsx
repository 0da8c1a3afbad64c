import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, gradients, panelSizes } from '@/theme';

import { GradientView } from './gradient-view';
import { GridPattern } from './grid-pattern';

/** The dark, gridded background of a full screen. */
export function MatBackground({ children }: PropsWithChildren): ReactNode {
  return (
    <GradientView gradient={gradients.mat} style={styles.background}>
      <GridPattern shape="lines" pitch={panelSizes.matGridPitch} color={colors.matGrid} />
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
