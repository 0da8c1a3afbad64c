import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/sheet/list-row';
import type { Branch, NodeContent } from '@/domain/game-plan/graph';
import { Thumbnail } from '@/screens/techniques/thumbnail';

import { getDrawingSource } from './node-drawing';

/** A row that leads with the drawing of the step `content`, when it has one. */
export function StepRow({
  content,
  ...rowProps
}: ListRowProps & { content: NodeContent | null }): ReactNode {
  const source = content && getDrawingSource(content);
  return <ListRow {...rowProps} leading={source && <Thumbnail source={source} />} />;
}

type BranchRowProps = { branch: Branch; onPress: (() => void) | undefined };

export function BranchRow({ branch: { edge, target }, onPress }: BranchRowProps): ReactNode {
  return (
    <ListRow
      title={target.label}
      subtitle={edge.label ?? undefined}
      icon={CornerDownRight}
      accessibilityLabel={`Arrow to ${target.label}${edge.label ? `: ${edge.label}` : ''}`}
      onPress={onPress}
    />
  );
}
