import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { DisplayText } from '@/components/panel/display-text';
import { ListRow } from '@/components/sheet/list-row';
import type { SessionRound } from '@/db/repositories/rounds';
import { formatTaps } from '@/domain/format';
import { sizes } from '@/theme';

type RoundRowProps = { round: SessionRound; roundNumber: number; onPress?: () => void };

export function RoundRow({ round, roundNumber, onPress }: RoundRowProps): ReactNode {
  const { partner, partnerBelt } = round;
  const name = partner?.name ?? 'Deleted partner';
  // A round stores only the belt, so the partner's stripes apply while the belt is unchanged.
  const stripes = partner?.belt === partnerBelt ? partner.stripes : 0;
  return (
    <ListRow
      title={name}
      accessibilityLabel={`Round ${roundNumber}, ${name}, ${formatTaps(round)}`}
      leading={<DisplayText size="medium">{roundNumber}</DisplayText>}
      trailing={
        <>
          <BeltBar belt={partnerBelt} stripes={stripes} size="small" />
          <AppText variant="row" style={styles.taps}>
            {formatTaps(round)}
          </AppText>
        </>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ taps: { minWidth: sizes.touchTarget, textAlign: 'right' } });
