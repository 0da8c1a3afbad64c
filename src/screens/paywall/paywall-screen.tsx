import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FullScreenLayout } from '@/components/full-screen-layout';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/sheet/button';
import { IconButton } from '@/components/sheet/icon-button';
import { Notice } from '@/components/sheet/notice';
import { goBack } from '@/components/sheet/sheet';
import { PRO_FEATURE_LABELS, type ProFeature } from '@/domain/pro-features';
import { useServices } from '@/hooks/app-context';
import { useAccount } from '@/hooks/use-account';
import { useProAccess } from '@/hooks/use-pro-access';
import { useActiveProfile } from '@/hooks/use-profiles';
import { colors, sizes, spacing } from '@/theme';

import { BenefitList } from './benefit-list';
import { ProPatch } from './pro-patch';
import { PurchaseControls } from './purchase-controls';
import { useStoreRequests } from './use-store-requests';

/** In a lower window, or with larger text, the patch would push the benefits out of view. */
const MIN_PATCH_WINDOW_HEIGHT = 660;

function isProFeature(value: string | undefined): value is ProFeature {
  return Object.keys(PRO_FEATURE_LABELS).includes(value ?? '');
}

export function PaywallScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ feature?: string }>();
  const feature = isProFeature(parameters.feature) ? parameters.feature : undefined;
  const { belt, stripes } = useActiveProfile();
  const { backendConfig } = useServices();
  const account = useAccount();
  const isPro = useProAccess();
  const storeRequests = useStoreRequests();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForPatch = height / fontScale >= MIN_PATCH_WINDOW_HEIGHT;

  // Access can come from a purchase, a restore or a sign-in. The tapped action then continues.
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        goBack();
      }
    }, [isPro]),
  );

  const restoreButton = (
    <Button
      variant="link"
      label="Restore"
      isBusy={storeRequests.pendingKind === 'restore'}
      onPress={() => storeRequests.sendRequest({ kind: 'restore' })}
    />
  );

  return (
    <FullScreenLayout
      header={<ScreenHeader right={<IconButton label="Close" icon={X} onPress={goBack} />} />}
      contentStyle={styles.content}
      footerStyle={styles.footerEdge}
      footer={
        <View style={styles.footer}>
          {storeRequests.notice && <Notice {...storeRequests.notice} />}
          <PurchaseControls {...storeRequests} />
          <View style={styles.links}>
            {restoreButton}
            {backendConfig && account === null && (
              <Button variant="link" label="Sign in" onPress={() => router.push('/sign-in')} />
            )}
            <Button variant="link" label="Privacy" onPress={() => router.push('/privacy')} />
          </View>
        </View>
      }
    >
      {hasRoomForPatch && <ProPatch belt={belt} stripes={stripes} />}
      <AppText variant="statistic" role="heading" isCentered>
        {`${feature ? PRO_FEATURE_LABELS[feature] : 'Everything'}, with Pro`}
      </AppText>
      <BenefitList leadingFeature={feature} />
      <AppText variant="secondary" isCentered>
        Your log stays free. If Pro ends, everything you added stays readable.
      </AppText>
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl },
  footerEdge: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  footer: { flex: 1, gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
