import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { Dialog } from './dialog';
import { RowCard } from '../sheet/card';
import { IconButton } from '../sheet/icon-button';
import { ListRow } from '../sheet/list-row';

export type MenuAction = {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionMenuProps = { title: string; actions: readonly MenuAction[] };

export function ActionDialog({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose: () => void }): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <RowCard>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowCard>
    </Dialog>
  );
}

/** A "More" button that opens an `ActionDialog`. */
export function ActionMenu(props: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
