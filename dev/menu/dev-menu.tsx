import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog/dialog';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { Touchable } from '@/components/touchable';
import { formatCount } from '@/domain/format';
import { useDatabase } from '@/hooks/app-context';
import { colors, radii, spacing } from '@/theme';

import { devServices, toggleWebApp } from '../services';
import { AccountSections } from './account-sections';
import { createDevControls } from './dev-controls';
import { DEMO_LOG_SIZES, loadDemoLog } from '../demo/demo-log';

export function DevMenu(): ReactNode {
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    globalThis.devControls = createDevControls(database);
  }, [database]);

  function closeMenu(): void {
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        testID="dev-menu-button"
        aria-label="Dev menu"
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="badge" color="accent">
          {'D\nE\nV'}
        </AppText>
      </Touchable>
      {isOpen && (
        <Dialog title="Dev menu" onClose={closeMenu}>
          <SectionLabel title="Add a demo log" />
          <RowCard>
            {(['small', 'large'] as const).map((size) => (
              <ListRow
                key={size}
                title={formatCount(DEMO_LOG_SIZES[size].sessionCount, 'session')}
                onPress={() => {
                  closeMenu();
                  void loadDemoLog(database, size);
                }}
              />
            ))}
          </RowCard>
          <AccountSections onChoose={closeMenu} />
          {Platform.OS === 'web' && (
            <RowCard>
              <ListRow
                title={
                  devServices.isSubscriptionRequired ? 'Run as the phone app' : 'Run as the web app'
                }
                onPress={toggleWebApp}
              />
            </RowCard>
          )}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: 0,
    top: '42%',
    padding: spacing.xxs,
    borderTopRightRadius: radii.belt,
    borderBottomRightRadius: radii.belt,
    backgroundColor: colors.control,
  },
});
