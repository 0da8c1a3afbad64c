import { useKeepAwake } from 'expo-keep-awake';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { QrCode } from '@/components/qr-code';
import { Button } from '@/components/sheet/button';
import { Sheet } from '@/components/sheet/sheet';
import { formatRank } from '@/domain/format';
import { encodePartnerCard } from '@/domain/partner-card';
import { useLargeText } from '@/hooks/use-large-text';
import { useActiveProfile } from '@/hooks/use-profiles';
import { radii, shadows, spacing } from '@/theme';
import { qrCodeColors, scannerSizes } from '@/theme/scanner';

import { CardScanner } from './card-scanner';
import { openNewPartner } from './partner-routes';

export function MyCardScreen(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const profile = useActiveProfile();
  const isLargeText = useLargeText();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <Sheet
      title="My card"
      contentStyle={styles.content}
      footer={
        <Button
          variant="secondary"
          label="Scan their card"
          icon={ScanLine}
          isWide
          onPress={() => setIsScanning(true)}
        />
      }
    >
      <View style={styles.card}>
        <View style={styles.code}>
          <QrCode
            value={encodePartnerCard(profile)}
            size={scannerSizes.cardCode}
            accessibilityLabel={`QR code of ${profile.name}’s card`}
          />
        </View>
        <View style={styles.belt}>
          <BeltBar belt={profile.belt} stripes={profile.stripes} size="large" />
        </View>
        <View style={styles.holder}>
          <AppText variant={isLargeText ? 'row' : 'statistic'} color="onMainButton" isCentered>
            {profile.name}
          </AppText>
          <AppText variant="control" color="panelLabel" isCentered>
            {formatRank(profile)}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" isCentered>
        The code holds only this name and rank.
      </AppText>
      {isScanning && (
        <CardScanner onEnterName={openNewPartner} onClose={() => setIsScanning(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: scannerSizes.cardMaxWidth,
    alignSelf: 'center',
    borderRadius: radii.display,
    backgroundColor: qrCodeColors.background,
  },
  holder: { padding: spacing.lg },
  belt: { boxShadow: shadows.belt },
  code: { alignSelf: 'center', marginVertical: spacing.md },
});
