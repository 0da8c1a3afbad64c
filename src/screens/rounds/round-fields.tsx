import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltField } from '@/components/fields/belt-picker';
import { RowCard } from '@/components/sheet/card';
import { ChipGroup, ChoiceChip } from '@/components/sheet/choice-chip';
import { Stepper } from '@/components/sheet/stepper';
import { listRecentPartners } from '@/db/repositories/rounds';
import { MAX_TAP_COUNT, type Partner, type RoundResult } from '@/domain/records/round';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { CardScanner } from '@/screens/partners/card-scanner';
import { PartnerPickerDialog } from '@/screens/partners/partner-picker-dialog';
import { usePartner } from '@/screens/partners/use-partners';
import { spacing } from '@/theme';

const RECENT_PARTNER_COUNT = 6;

/** A round being entered. Its `partnerId` is null until a partner is picked. */
export type RoundInput = Omit<RoundResult, 'partnerId'> & { partnerId: string | null };

export const EMPTY_ROUND_INPUT: RoundInput = {
  partnerId: null,
  partnerBelt: 'white',
  tapsGiven: 0,
  tapsReceived: 0,
};

function TapStepper({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (value: number) => void;
}): ReactNode {
  return (
    <View style={styles.tapField}>
      <AppText variant="secondary" isCentered>
        {label}
      </AppText>
      <Stepper
        label={label.toLowerCase()}
        size="large"
        value={value}
        max={MAX_TAP_COUNT}
        onChange={onChange}
      />
    </View>
  );
}

type RoundFieldsProps = {
  profileId: string;
  input: RoundInput;
  onChange: (input: RoundInput) => void;
};

export function RoundFields({ profileId, input, onChange }: RoundFieldsProps): ReactNode {
  const { partnerId } = input;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const recentPartners =
    useDatabaseQuery(['recentPartners', profileId], (reader) =>
      listRecentPartners(reader, profileId, RECENT_PARTNER_COUNT),
    ) ?? [];
  const selectedPartner = usePartner(partnerId);
  const isSelectionRecent = recentPartners.some(({ id }) => id === partnerId);
  const chipPartners =
    selectedPartner && !isSelectionRecent ? [selectedPartner, ...recentPartners] : recentPartners;

  function pickPartner(partner: Partner): void {
    setIsPickerOpen(false);
    onChange({ ...input, partnerId: partner.id, partnerBelt: partner.belt });
  }

  return (
    <RowCard>
      <View style={styles.partners}>
        <ChipGroup>
          {chipPartners.map((partner) => (
            <ChoiceChip
              key={partner.id}
              label={partner.name}
              isSelected={partner.id === partnerId}
              onPress={() => pickPartner(partner)}
            />
          ))}
          <ChoiceChip label="Find or add" icon={Search} onPress={() => setIsPickerOpen(true)} />
          <ChoiceChip label="Scan card" icon={ScanLine} onPress={() => setIsScanning(true)} />
        </ChipGroup>
        {isScanning && (
          <CardScanner
            onPick={pickPartner}
            onEnterName={() => setIsPickerOpen(true)}
            onClose={() => setIsScanning(false)}
          />
        )}
        {isPickerOpen && (
          <PartnerPickerDialog onPick={pickPartner} onClose={() => setIsPickerOpen(false)} />
        )}
      </View>
      {partnerId !== null && (
        <BeltField
          belt={input.partnerBelt}
          stripes={selectedPartner?.belt === input.partnerBelt ? selectedPartner.stripes : 0}
          onChange={(partnerBelt) => onChange({ ...input, partnerBelt })}
        />
      )}
      <View style={styles.taps}>
        <TapStepper
          label="Taps given"
          value={input.tapsGiven}
          onChange={(tapsGiven) => onChange({ ...input, tapsGiven })}
        />
        <TapStepper
          label="Taps received"
          value={input.tapsReceived}
          onChange={(tapsReceived) => onChange({ ...input, tapsReceived })}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  partners: { padding: spacing.lg },
  taps: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  tapField: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
