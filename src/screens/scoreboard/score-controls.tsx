import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/panel/raised-button';
import { useIsCompactPanel } from '@/components/panel/use-panel-sizes';
import { type Athlete, ATHLETES } from '@/domain/competition';
import { POINT_VALUES, type PointValue, type ScoreEvent } from '@/domain/scoreboard';
import { maxFontScales, panelSizes, spacing } from '@/theme';
import { scoreboardSizes } from '@/theme/competition';

const POINT_ACTIONS: Record<PointValue, string> = {
  2: 'Takedown, sweep, knee on belly',
  3: 'Guard pass',
  4: 'Mount, back',
};

const SIGNAL_BUTTONS = [
  { type: 'advantage', label: 'Adv', name: 'Advantage for' },
  { type: 'penalty', label: 'Pen', name: 'Penalty for' },
  { type: 'submission', label: 'Sub', name: 'Submission by' },
] as const;

function useButtonHeights(): (typeof scoreboardSizes)['regular' | 'compact'] {
  return useIsCompactPanel() ? scoreboardSizes.compact : scoreboardSizes.regular;
}

type AthleteButtonsProps = {
  athlete: Athlete;
  name: string;
  isDisabled: boolean;
  onEvent: (event: ScoreEvent) => void;
};

function AthleteButtons({ athlete, name, isDisabled, onEvent }: AthleteButtonsProps): ReactNode {
  const height = useButtonHeights().scoreButton;

  function renderButton(label: string, accessibilityLabel: string, event: ScoreEvent): ReactNode {
    return (
      <RaisedButton
        key={label}
        accessibilityLabel={accessibilityLabel}
        radius={scoreboardSizes.buttonRadius}
        isDisabled={isDisabled}
        onPress={() => onEvent(event)}
        style={[styles.fill, { height }]}
      >
        <AppText
          variant={event.type === 'points' ? 'title' : 'control'}
          color="panelText"
          maxFontSizeMultiplier={maxFontScales.panel}
        >
          {label}
        </AppText>
      </RaisedButton>
    );
  }

  return (
    <View style={styles.fill}>
      <AppText
        variant="badge"
        color="panelLabel"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.panel}
        style={styles.name}
      >
        {name}
      </AppText>
      <View style={styles.buttons}>
        {POINT_VALUES.map((value) =>
          renderButton(`+${value}`, `${value} points for ${name}`, {
            type: 'points',
            athlete,
            value,
          }),
        )}
      </View>
      <View style={styles.buttons}>
        {SIGNAL_BUTTONS.map((button) =>
          renderButton(button.label, `${button.name} ${name}`, { type: button.type, athlete }),
        )}
      </View>
    </View>
  );
}

function PointLegend(): ReactNode {
  return (
    <View style={styles.legend}>
      {POINT_VALUES.map((value) => (
        <View key={value} accessible style={[styles.legendItem, value === 2 && styles.wideItem]}>
          <AppText variant="title" color="panelText" maxFontSizeMultiplier={1}>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="panelLabel"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.panel}
            style={styles.fill}
          >
            {POINT_ACTIONS[value]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

type ScoreControlsProps = {
  names: Record<Athlete, string>;
  isScoringDisabled: boolean;
  onEvent: (event: ScoreEvent) => void;
  primaryAction: { label: string; onPress: () => void };
};

export function ScoreControls({
  names,
  isScoringDisabled,
  onEvent,
  primaryAction,
}: ScoreControlsProps): ReactNode {
  const height = useButtonHeights().primaryButton;
  return (
    <View style={styles.fill}>
      <View style={styles.athletes}>
        {ATHLETES.map((athlete) => (
          <AthleteButtons
            key={athlete}
            athlete={athlete}
            name={names[athlete]}
            isDisabled={isScoringDisabled}
            onEvent={onEvent}
          />
        ))}
      </View>
      <PointLegend />
      <RaisedButton
        tone="widePrimary"
        accessibilityLabel={primaryAction.label}
        onPress={primaryAction.onPress}
        style={[styles.primaryButton, { height }]}
      >
        <AppText variant="title" color="onAccent" maxFontSizeMultiplier={maxFontScales.panel}>
          {primaryAction.label}
        </AppText>
      </RaisedButton>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  athletes: { flexDirection: 'row', gap: spacing.lg },
  name: { marginBottom: spacing.xs },
  buttons: {
    flexDirection: 'row',
    gap: scoreboardSizes.buttonGap,
    marginBottom: scoreboardSizes.buttonGap + panelSizes.buttonEdge,
  },
  legend: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  legendItem: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideItem: { flex: 2 },
  primaryButton: { marginTop: spacing.sm, marginBottom: panelSizes.primaryButtonEdge },
});
