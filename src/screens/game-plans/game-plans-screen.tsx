import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextDialog } from '@/components/dialog/text-dialog';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { STARTER_GRAPH, STARTER_PLAN_NAME } from '@/content/game-plans';
import { saveRecord } from '@/db/records';
import { type GamePlanSummary, listGamePlans } from '@/db/repositories/game-plans';
import { formatCount } from '@/domain/format';
import { titleSchema } from '@/domain/records/fields';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';
import { spacing } from '@/theme';

import { StepRow } from './step-rows';

function openPlan(planId: string): void {
  router.navigate(`/game-plans/${planId}`);
}

function StarterPlanSection({ profileId }: { profileId: string }): ReactNode {
  const { createId } = useServices();
  const write = useWrite();
  const runProAction = useProAction();
  const isSaving = useRef(false);

  async function copyStarterPlan(): Promise<void> {
    if (isSaving.current) {
      return;
    }
    const plan = { id: createId(), profileId, name: STARTER_PLAN_NAME, ...STARTER_GRAPH };
    isSaving.current = true;
    if (await write((transaction) => saveRecord(transaction, 'gamePlans', plan))) {
      openPlan(plan.id);
    }
    isSaving.current = false;
  }

  return (
    <View style={styles.starter}>
      <SectionLabel title="Starter plan" />
      <RowCard>
        <StepRow
          content={STARTER_GRAPH.nodes[0] ?? null}
          title="Copy the starter plan"
          subtitle={`${STARTER_PLAN_NAME}, ${formatCount(STARTER_GRAPH.nodes.length, 'step')}`}
          onPress={() => runProAction('gamePlans', () => void copyStarterPlan())}
        />
      </RowCard>
    </View>
  );
}

type GamePlansSheetProps = { profileId: string; plans: GamePlanSummary[] | undefined };

function GamePlansSheet({ profileId, plans }: GamePlansSheetProps): ReactNode {
  const { createId } = useServices();
  const runProAction = useProAction();
  // Not null while the new plan is being named.
  const [newPlanId, setNewPlanId] = useState<string | null>(null);

  return (
    <Sheet
      title="Game plans"
      subtitle={useProfileLabel(profileId)}
      isScrollable={false}
      footer={
        <Button
          label="New plan"
          icon={Plus}
          isWide
          onPress={() => runProAction('gamePlans', () => setNewPlanId(createId()))}
        />
      }
    >
      {plans && (
        <SheetList
          data={plans}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === plans.length - 1}>
              <StepRow
                content={item.firstNode}
                title={item.name}
                subtitle={formatCount(item.nodeCount, 'step')}
                onPress={() => openPlan(item.id)}
              />
            </CardSlice>
          )}
          ListHeaderComponent={<ReadOnlyNotice feature="gamePlans" />}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={<EmptyState icon={Workflow} title="No game plans yet" />}
          ListFooterComponent={<StarterPlanSection profileId={profileId} />}
        />
      )}
      {newPlanId && (
        <TextDialog
          title="New plan"
          label="Name"
          draftKey={`newGamePlan:${profileId}`}
          schema={titleSchema}
          initialText=""
          save={(transaction, { text: name }) =>
            saveRecord(transaction, 'gamePlans', {
              id: newPlanId,
              profileId,
              name,
              nodes: [],
              edges: [],
            })
          }
          onSaved={() => openPlan(newPlanId)}
          onClose={() => setNewPlanId(null)}
        />
      )}
    </Sheet>
  );
}

export function GamePlansScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const plans = useDatabaseQuery(['gamePlans', profileId], (reader) =>
    listGamePlans(reader, profileId),
  );
  return (
    <ProGate feature="gamePlans" hasRecords={plans && plans.length > 0}>
      <GamePlansSheet profileId={profileId} plans={plans} />
    </ProGate>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  starter: { gap: spacing.md, paddingTop: spacing.md },
});
