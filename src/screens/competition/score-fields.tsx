import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/sheet/card';
import { Stepper } from '@/components/sheet/stepper';
import { type Athlete, ATHLETES, type Score, type Scores } from '@/domain/competition';
import { MAX_SCORE } from '@/domain/records/competition';
import { spacing } from '@/theme';

const SCORE_FIELDS: readonly { key: keyof Score; label: string }[] = [
  { key: 'points', label: 'Points' },
  { key: 'advantages', label: 'Advantages' },
  { key: 'penalties', label: 'Penalties' },
];

type ScoreFieldsProps = {
  names: Record<Athlete, string>;
  scores: Scores;
  onChange: (scores: Scores) => void;
};

export function ScoreFields({ names, scores, onChange }: ScoreFieldsProps): ReactNode {
  return (
    <Card style={styles.card}>
      {ATHLETES.map((athlete) => (
        <View key={athlete} style={styles.column}>
          <AppText variant="row" isCentered numberOfLines={1}>
            {names[athlete]}
          </AppText>
          {SCORE_FIELDS.map(({ key, label }) => (
            <View key={key} style={styles.field}>
              <AppText variant="secondary" isCentered numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </AppText>
              <Stepper
                label={`${key} of ${names[athlete]}`}
                value={scores[athlete][key]}
                max={MAX_SCORE}
                onChange={(value) =>
                  onChange({ ...scores, [athlete]: { ...scores[athlete], [key]: value } })
                }
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  column: { flex: 1, gap: spacing.sm },
  field: { gap: spacing.xxs },
});
