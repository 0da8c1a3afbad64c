import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { durations, maxFontScales, spacing } from '@/theme';

import { UNAVAILABLE_MEDIA_LABELS, useMediaLocation } from './use-media-location';

type PhotoProps = { mediaKey: string; label: string; contentFit: 'cover' | 'contain' };

function PhotoPlaceholder({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.placeholder}>
      <Icon source={CloudOff} color="secondaryText" />
      <AppText
        variant="caption"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.panel}
      >
        {message}
      </AppText>
    </View>
  );
}

/** Fills its parent with a stored photo, or with the reason that it cannot be shown. */
export function Photo({ mediaKey, label, contentFit }: PhotoProps): ReactNode {
  const location = useMediaLocation(mediaKey);
  const [hasFailed, setHasFailed] = useState(false);
  if (location.status === 'loading') {
    return null;
  }
  if (location.status !== 'found') {
    return <PhotoPlaceholder message={UNAVAILABLE_MEDIA_LABELS[location.status]} />;
  }
  if (hasFailed) {
    return <PhotoPlaceholder message="Did not load" />;
  }
  return (
    <Image
      source={{ uri: location.uri, cacheKey: mediaKey }}
      accessibilityLabel={label}
      contentFit={contentFit}
      // The viewer zooms in, so it needs every pixel.
      allowDownscaling={contentFit === 'cover'}
      transition={durations.fade}
      draggable={false}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
