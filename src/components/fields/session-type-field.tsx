import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMAT_LABELS, KIND_LABELS } from '@/domain/format';
import { type Session, SESSION_FORMATS, SESSION_KINDS } from '@/domain/records/session';
import { spacing } from '@/theme';

import { SegmentedControl } from '../sheet/segmented-control';

type SessionType = Pick<Session, 'kind' | 'format'>;

type SessionTypeFieldProps = {
  value: SessionType;
  onChange: (changes: Partial<SessionType>) => void;
};

/** Gi or no-gi, beside class or open mat. */
export function SessionTypeField({ value, onChange }: SessionTypeFieldProps): ReactNode {
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Kind"
        options={SESSION_KINDS}
        value={value.kind}
        formatOption={(kind) => KIND_LABELS[kind]}
        onChange={(kind) => onChange({ kind })}
        style={styles.segments}
      />
      <SegmentedControl
        label="Format"
        options={SESSION_FORMATS}
        value={value.format}
        formatOption={(format) => FORMAT_LABELS[format]}
        onChange={(format) => onChange({ format })}
        style={styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  segments: { flexGrow: 1 },
});
