import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { BeltBar } from '@/components/belt-bar';
import { Overlay } from '@/components/dialog/overlay';
import { FullScreenLayout } from '@/components/full-screen-layout';
import { QrScanner } from '@/components/qr-scanner';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { useSnackbar } from '@/components/snackbar';
import { saveRecord } from '@/db/records';
import { formatRank } from '@/domain/format';
import {
  createPartnerFromCard,
  matchPartnerCard,
  parsePartnerCard,
  type PartnerCard,
} from '@/domain/partner-card';
import type { Partner } from '@/domain/records/round';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useServices } from '@/hooks/app-context';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { playHaptic } from '@/services/haptics';

import { usePartners } from './use-partners';

type Question = { card: PartnerCard; candidates: Partner[] };

type IdentityQuestionProps = Question & {
  error: string | null;
  /** Receives null for a different person. */
  onAnswer: (partner: Partner | null) => void;
  onClose: () => void;
};

function IdentityQuestion({
  card,
  candidates,
  error,
  onAnswer,
  onClose,
}: IdentityQuestionProps): ReactNode {
  return (
    <FullScreenLayout
      header={<ScreenHeader right={<IconButton label="Close" icon={X} onPress={onClose} />} />}
      error={error}
      contentStyle={styles.question}
    >
      <AppText variant="question" role="heading" isCentered>
        The same person?
      </AppText>
      <BeltBar belt={card.belt} stripes={card.stripes} />
      <AppText color="secondaryText" isCentered>
        {`This card says ${card.name}, ${formatRank(card).toLowerCase()}. Past rounds keep their belt.`}
      </AppText>
      <RowCard>
        {candidates.map((partner) => (
          <ListRow
            key={partner.id}
            title={`Update ${partner.name}`}
            subtitle={formatRank(partner)}
            trailing={<BeltBar belt={partner.belt} stripes={partner.stripes} size="small" />}
            onPress={() => onAnswer(partner)}
          />
        ))}
        <ListRow title="Add as someone new" icon={UserPlus} onPress={() => onAnswer(null)} />
      </RowCard>
    </FullScreenLayout>
  );
}

type CardScannerProps = {
  /** Receives the partner that the card added or updated. */
  onPick?: (partner: Partner) => void;
  /** Leads to typing the name instead. */
  onEnterName: () => void;
  onClose: () => void;
};

/** Scans one partner card above the current screen. It is open for as long as it is rendered. */
export function CardScanner({ onPick, onEnterName, onClose }: CardScannerProps): ReactNode {
  const database = useDatabase();
  const { createId } = useServices();
  const showSnackbar = useSnackbar();
  const partners = usePartners();
  const isScreenFocused = useIsScreenFocused();
  const [question, setQuestion] = useState<Question | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isSaving = useRef(false);

  function showError(message: string): void {
    playHaptic('error');
    setError(message);
  }

  async function saveCard(card: PartnerCard, knownPartner: Partner | null): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    const partner = createPartnerFromCard(knownPartner?.id ?? createId(), card);
    try {
      await database.write((transaction) => saveRecord(transaction, 'partners', partner));
    } catch (cause) {
      isSaving.current = false;
      showError(describeWriteError(cause));
      return;
    }
    playHaptic('success');
    showSnackbar({ message: `${partner.name} ${knownPartner ? 'updated' : 'added'}` });
    onClose();
    onPick?.(partner);
  }

  function handleScan(code: string, knownPartners: Partner[]): void {
    const card = parsePartnerCard(code);
    if (!card) {
      showError('Not a partner card');
      return;
    }
    setError(null);
    const match = matchPartnerCard(card, knownPartners);
    if (match.isCertain) {
      void saveCard(card, match.partner);
    } else {
      setQuestion({ card, candidates: match.candidates });
    }
  }

  function renderContent(knownPartners: Partner[]): ReactNode {
    if (question) {
      return (
        <IdentityQuestion
          {...question}
          error={error}
          onAnswer={(partner) => void saveCard(question.card, partner)}
          onClose={onClose}
        />
      );
    }
    return (
      <QrScanner
        title="Scan card"
        caption="Your partner’s Matside card"
        error={error}
        onScan={(code) => handleScan(code, knownPartners)}
        renderActions={(hasCamera) => (
          <Button
            variant={hasCamera ? 'secondary' : 'main'}
            label="Type their name"
            isWide
            onPress={() => {
              onClose();
              onEnterName();
            }}
          />
        )}
        onClose={onClose}
      />
    );
  }

  return (
    isScreenFocused &&
    partners && (
      <Overlay label="Scan card" onClose={onClose}>
        {renderContent(partners)}
      </Overlay>
    )
  );
}

const styles = StyleSheet.create({ question: { justifyContent: 'center' } });
