import type { ReactNode } from 'react';

import { createRange } from '@/domain/collections';
import { formatCount } from '@/domain/format';
import { MAX_WEEKLY_GOAL } from '@/domain/records/profile';

import { SectionLabel } from '../sheet/section-label';
import { SegmentedControl } from '../sheet/segmented-control';

const GOAL_OPTIONS = createRange(1, MAX_WEEKLY_GOAL);

export function WeeklyGoalField({
  weeklyGoal,
  onChange,
}: {
  weeklyGoal: number;
  onChange: (weeklyGoal: number) => void;
}): ReactNode {
  return (
    <>
      <SectionLabel title="Weekly goal" value={formatCount(weeklyGoal, 'session')} />
      <SegmentedControl
        label="Weekly goal"
        options={GOAL_OPTIONS}
        value={weeklyGoal}
        onChange={onChange}
      />
    </>
  );
}
