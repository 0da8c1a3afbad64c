import { router, useIsFocused, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { colors } from '@/theme';

import { ScreenBody, type ScreenBodyProps } from '../screen-body';
import { ScreenHeader } from '../screen-header';
import { IconButton } from './icon-button';
import { useSheetControls } from './sheet-navigator';

type SheetProps = ScreenBodyProps & {
  title: string;
  /** Names whose log the sheet writes to; see `useProfileLabel`. */
  subtitle?: string;
  /** One `IconButton`. It takes the left corner, or the right one when there is a Back button. */
  action?: ReactNode;
};

/** Returns to the previous screen, or to Home when the route was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** One screen of a sheet. */
export function Sheet({ title, subtitle, action, ...bodyProps }: SheetProps): ReactNode {
  const { isDocked, closeSheet, createDragGesture } = useSheetControls();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [hasPreviousScreen] = useState(() => !isDocked && (navigation.getState()?.index ?? 0) > 0);

  const backButton = <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />;
  const closeButton = !isDocked && <IconButton label="Close" icon={X} onPress={closeSheet} />;

  return (
    <View aria-hidden={!isFocused} style={styles.sheet}>
      <GestureDetector gesture={createDragGesture()}>
        <View collapsable={false}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            left={hasPreviousScreen ? backButton : action}
            right={hasPreviousScreen && action ? action : closeButton}
          />
        </View>
      </GestureDetector>
      <ScreenBody {...bodyProps} footerStyle={styles.footer} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.background },
  footer: { backgroundColor: colors.background },
});
