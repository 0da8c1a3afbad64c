import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { Sheet } from '@/components/sheet/sheet';
import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { DrawingView } from '@/content/drawings/drawing-view';
import type { GlossaryTerm } from '@/content/glossary';
import { findGlossaryTerm } from '@/content/guide/guide-queries';
import { groupItems } from '@/domain/collections';
import { spacing } from '@/theme';

import { DrawingCard } from './drawing-card';
import { AliasSection } from './guide-text';
import { TechniqueSection } from './technique-rows';
import { useDrawings } from './use-drawings';
import { ZoomDialog } from './zoom-dialog';

const ROLE_TITLES = {
  top: 'From the top',
  bottom: 'From the bottom',
  attacking: 'When attacking',
  defending: 'When defending',
};

function TermPicture({ term: { key, term, definition } }: { term: GlossaryTerm }): ReactNode {
  const { drawings, hasFailed, retryDownload } = useDrawings({ type: 'term', key });
  const [isZoomed, setIsZoomed] = useState(false);
  const drawingProps = { drawing: drawings?.[0], accessibilityLabel: `Drawing of ${term}` };
  return (
    <>
      <DrawingCard hasFailed={hasFailed} onRetry={retryDownload} onZoom={() => setIsZoomed(true)}>
        <View style={styles.picture}>
          <DrawingView {...drawingProps} />
          <AppText>{definition}</AppText>
        </View>
      </DrawingCard>
      {isZoomed && <ZoomDialog title={term} {...drawingProps} onClose={() => setIsZoomed(false)} />}
    </>
  );
}

function TermSheet({ term }: { term: GlossaryTerm }): ReactNode {
  const techniquesByTitle = groupItems(
    CORE_TECHNIQUES.filter(({ start }) => start.key === term.key),
    ({ start }) => (start.role ? ROLE_TITLES[start.role] : 'From here'),
  );
  return (
    <Sheet title={term.term}>
      {term.hasPicture ? (
        <TermPicture term={term} />
      ) : (
        <Card>
          <AppText>{term.definition}</AppText>
        </Card>
      )}
      <AliasSection aliases={term.aliases} />
      {[...techniquesByTitle].map(([title, techniques]) => (
        <TechniqueSection key={title} title={title} techniques={techniques} />
      ))}
      <TechniqueSection
        title="Ways to get here"
        techniques={CORE_TECHNIQUES.filter(
          ({ start, end }) => end?.key === term.key && start.key !== term.key,
        )}
      />
    </Sheet>
  );
}

export function GlossaryTermScreen(): ReactNode {
  const { termKey } = useLocalSearchParams<{ termKey: string }>();
  const term = findGlossaryTerm(termKey);
  if (term) {
    return <TermSheet term={term} />;
  }
  return (
    <Sheet title="Glossary">
      <EmptyState
        icon={SearchX}
        title="This term is not in the glossary"
        action={{ label: 'Open the guide', onPress: () => router.replace('/techniques') }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { gap: spacing.sm, padding: spacing.lg } });
