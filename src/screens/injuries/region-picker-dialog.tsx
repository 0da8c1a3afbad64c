import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { Card, RowCard } from '@/components/sheet/card';
import { IconButton } from '@/components/sheet/icon-button';
import { ListRow } from '@/components/sheet/list-row';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { formatBodyRegion } from '@/domain/injury';
import { BODY_REGIONS, type BodyRegion } from '@/domain/records/injury';
import { colors, spacing } from '@/theme';
import { bodyMapSizes } from '@/theme/injuries';

import { BODY_VIEWS, FIGURE_HEIGHT, FIGURE_WIDTH, getRegionView, VIEW_LABELS } from './body-figure';
import { BodyMap } from './body-map';

type RegionPickerDialogProps = {
  region: BodyRegion | null;
  onPick: (region: BodyRegion) => void;
  onClose: () => void;
};

/** A large body map with a front and back switch, and the same regions as a list. */
export function RegionPickerDialog({
  region,
  onPick,
  onClose,
}: RegionPickerDialogProps): ReactNode {
  const [view, setView] = useState(region ? getRegionView(region) : 'front');
  const [isListShown, setIsListShown] = useState(false);
  const mapHeight = Math.max(
    bodyMapSizes.pickerMinHeight,
    useWindowDimensions().height - bodyMapSizes.pickerSurroundHeight,
  );
  const maxWidth = (mapHeight * FIGURE_WIDTH) / FIGURE_HEIGHT;

  return (
    <Dialog title="Where is the injury?" onClose={onClose}>
      <View style={styles.controls}>
        <SegmentedControl
          label="View"
          options={BODY_VIEWS}
          value={isListShown ? null : view}
          formatOption={(option) => VIEW_LABELS[option]}
          onChange={(option) => {
            setView(option);
            setIsListShown(false);
          }}
          style={styles.views}
        />
        <IconButton
          label="List of regions"
          icon={List}
          isActive={isListShown}
          onPress={() => setIsListShown(!isListShown)}
        />
      </View>
      {isListShown ? (
        <RowCard>
          {BODY_REGIONS.map((option) => (
            <ListRow
              key={option}
              title={formatBodyRegion(option)}
              isSelected={option === region}
              onPress={() => onPick(option)}
            />
          ))}
        </RowCard>
      ) : (
        <Card style={styles.card}>
          <BodyMap
            view={view}
            regionColors={region ? { [region]: colors.accent } : {}}
            onPressRegion={onPick}
            style={{ width: '100%', maxWidth }}
          />
        </Card>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  views: { flex: 1 },
  card: { alignItems: 'center', padding: spacing.sm },
});
