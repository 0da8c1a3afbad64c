import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/theme';

import type { Tile } from './guide-sections';
import { openTechnique } from './technique-rows';
import { Thumbnail } from './thumbnail';

function TechniqueTile({ tile }: { tile: Tile }): ReactNode {
  const { technique, subtitle, isDrilled } = tile;
  return (
    <Touchable
      aria-label={`${technique.name}, ${subtitle}${isDrilled ? ', drilled' : ''}`}
      onPress={() => openTechnique(technique.key)}
      style={styles.tile}
    >
      <Thumbnail source={{ type: 'technique', key: technique.key }} width="100%" />
      <View style={styles.text}>
        <AppText variant="control">{technique.name}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {isDrilled && (
        <View style={styles.drilledMark}>
          <Icon source={Check} color="background" size={sizes.smallIcon - spacing.xs} />
        </View>
      )}
    </Touchable>
  );
}

type TechniqueTilesProps = { tiles: readonly Tile[]; columnCount: number };

export function TechniqueTiles({ tiles, columnCount }: TechniqueTilesProps): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.column}>
          {tiles[index] && <TechniqueTile tile={tiles[index]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  column: { flex: 1 },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { padding: spacing.xs, paddingHorizontal: spacing.sm },
  drilledMark: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
});
