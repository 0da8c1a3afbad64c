import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/sheet/card';
import { SheetList } from '@/components/sheet/sheet-list';
import type { OutlineEntry } from '@/domain/game-plan/graph';
import type { GamePlanEdge } from '@/domain/records/game-plan';
import { spacing } from '@/theme';

import { BranchRow, StepRow } from './step-rows';

type PlanOutlineProps = {
  outline: readonly OutlineEntry[];
  onPressNode: (nodeId: string) => void;
  /** Undefined while the plan is read-only. */
  onPressEdge: ((edge: GamePlanEdge) => void) | undefined;
};

/** The plan as a list, in which every edit but dragging is possible without gestures. */
export function PlanOutline({ outline, onPressNode, onPressEdge }: PlanOutlineProps): ReactNode {
  return (
    <SheetList
      data={outline}
      keyExtractor={({ node }) => node.id}
      renderItem={({ item: { node, branches } }) => (
        <View style={styles.entry}>
          <RowCard>
            <StepRow
              content={node}
              title={node.label}
              accessibilityLabel={`Step: ${node.label}`}
              onPress={() => onPressNode(node.id)}
            />
            {branches.map((branch) => (
              <BranchRow
                key={branch.target.id}
                branch={branch}
                onPress={onPressEdge && (() => onPressEdge(branch.edge))}
              />
            ))}
          </RowCard>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.md } });
