import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { ProBadge } from '@/components/sheet/pro-badge';
import { useSnackbar } from '@/components/snackbar';
import { Touchable } from '@/components/touchable';
import { MAX_NOTE_PHOTO_COUNT } from '@/domain/records/note';
import { UserError } from '@/domain/user-error';
import { useServices } from '@/hooks/app-context';
import { useProAccess, useProAction } from '@/hooks/use-pro-access';
import { importMedia, type MediaSource, pickMedia } from '@/services/media-picker';
import { colors, radii, sizes, spacing } from '@/theme';

import { MediaSourceDialog } from './media-source-dialog';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';
import { useFailureSnackbar } from './use-failure-snackbar';
import { useLatest } from './use-latest';

type NotePhotosProps = { photoKeys: readonly string[]; onChange: (photoKeys: string[]) => void };

/** A note's photos as a grid, with the controls that add, view and remove them. */
export function NotePhotos({ photoKeys, onChange }: NotePhotosProps): ReactNode {
  const { createId } = useServices();
  const isPro = useProAccess();
  const runProAction = useProAction();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const latest = useLatest({ photoKeys, onChange });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const remainingCount = MAX_NOTE_PHOTO_COUNT - photoKeys.length;

  function insertPhotos(insertedKeys: readonly string[], index: number): void {
    const keys = [...latest.current.photoKeys];
    keys.splice(index, 0, ...insertedKeys);
    latest.current.onChange(keys);
  }

  async function addPhotos(source: MediaSource): Promise<void> {
    const addedKeys: string[] = [];
    setIsAdding(true);
    try {
      for (const asset of await pickMedia('photo', source, remainingCount)) {
        if (addedKeys.length === remainingCount) {
          throw new UserError(`A note holds at most ${MAX_NOTE_PHOTO_COUNT} photos.`);
        }
        addedKeys.push(await importMedia(createId(), 'photo', asset));
      }
    } catch (error) {
      showFailure(error);
    }
    setIsAdding(false);
    if (addedKeys.length > 0) {
      insertPhotos(addedKeys, photoKeys.length);
    }
  }

  function removePhoto(photoKey: string): void {
    const index = photoKeys.indexOf(photoKey);
    const undoAction = { label: 'Undo', onPress: () => insertPhotos([photoKey], index) };
    setShownKey(null);
    onChange(photoKeys.filter((key) => key !== photoKey));
    // Putting a photo back is a Pro write.
    showSnackbar({ message: 'Photo removed', action: isPro ? undoAction : undefined });
  }

  function chooseSource(): void {
    runProAction('photos', () => setIsChoosingSource(true));
  }

  const spinner = <ActivityIndicator aria-label="Adding photos" color={colors.accent} />;

  return (
    <>
      {photoKeys.length === 0 ? (
        <RowCard>
          <ListRow
            title="Add photo"
            icon={ImagePlus}
            trailing={isAdding ? spinner : <ProBadge />}
            onPress={isAdding ? undefined : chooseSource}
          />
        </RowCard>
      ) : (
        <View style={styles.grid}>
          {photoKeys.map((photoKey, index) => (
            <View key={photoKey} style={styles.cell}>
              <Touchable
                style={styles.tile}
                onPress={() => setShownKey(photoKey)}
                aria-label={`Photo ${index + 1}`}
              >
                <Photo mediaKey={photoKey} label={`Photo ${index + 1}`} contentFit="cover" />
              </Touchable>
            </View>
          ))}
          {remainingCount > 0 && (
            <View style={styles.cell}>
              <Touchable
                aria-label="Add photo"
                disabled={isAdding}
                style={[styles.tile, styles.addTile]}
                onPress={chooseSource}
              >
                {isAdding ? spinner : <Icon source={ImagePlus} size={sizes.largeIcon} />}
                <ProBadge />
              </Touchable>
            </View>
          )}
        </View>
      )}
      {isChoosingSource && (
        <MediaSourceDialog
          kind="photo"
          onChoose={(source) => void addPhotos(source)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {shownKey !== null && photoKeys.includes(shownKey) && (
        <PhotoViewer
          photoKeys={photoKeys}
          shownKey={shownKey}
          onShow={setShownKey}
          onRemove={() => removePhoto(shownKey)}
          onClose={() => setShownKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  tile: { flex: 1, borderRadius: radii.field, backgroundColor: colors.card, overflow: 'hidden' },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
