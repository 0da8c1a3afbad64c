import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { createScanFilter } from '@/domain/scan-filter';
import { useServices } from '@/hooks/app-context';
import { usePermission } from '@/hooks/use-permission';
import { CAMERA_PERMISSION } from '@/services/camera';
import { colors, radii, spacing } from '@/theme';
import { scannerSizes } from '@/theme/scanner';

import { AppText } from './app-text';
import { FullScreenLayout } from './full-screen-layout';
import { ScreenHeader } from './screen-header';
import { Button } from './sheet/button';
import { EmptyState } from './sheet/empty-state';
import { IconButton } from './sheet/icon-button';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

type ViewfinderProps = {
  /** Receives a code once, however long it stays in view. */
  onScan: (code: string) => void;
  /** Keeps the picture but ignores codes, while a result is handled or a dialog is open. */
  isPaused?: boolean;
};

function Viewfinder({
  onScan,
  isPaused,
  onFailure,
}: ViewfinderProps & { onFailure: () => void }): ReactNode {
  const { getNow } = useServices();
  const isFocused = useIsFocused();
  const [isNewScan] = useState(createScanFilter);

  // On web, expo-camera keeps calling the listener of its first render.
  const activeListener = useRef<ViewfinderProps['onScan'] | null>(null);
  useLayoutEffect(() => {
    activeListener.current = isPaused ? null : onScan;
  });

  function handleReading({ data }: BarcodeScanningResult): void {
    if (isNewScan(data, getNow())) {
      activeListener.current?.(data);
    }
  }

  return (
    <View role="img" accessible aria-label="Camera viewfinder" style={styles.viewfinder}>
      <View style={styles.picture}>
        {isFocused && (
          <CameraView
            testID="camera"
            facing="back"
            barcodeScannerSettings={BARCODE_SETTINGS}
            onBarcodeScanned={handleReading}
            onMountError={onFailure}
            style={styles.camera}
          />
        )}
      </View>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

type QrScannerProps = ViewfinderProps & {
  title: string;
  subtitle?: string;
  /** Names the code to scan, below the viewfinder. */
  caption: string;
  /** Why the last code was refused. */
  error?: string | null;
  /** Footer buttons, such as manual entry. Without a camera they are the way forward. */
  renderActions?: (hasCamera: boolean) => ReactNode;
  onClose: () => void;
  /** Dialogs that open above the scanner. */
  children?: ReactNode;
};

/** A full screen that asks for the camera and scans QR codes. */
export function QrScanner({
  title,
  subtitle,
  caption,
  error,
  renderActions,
  onClose,
  children,
  ...viewfinderProps
}: QrScannerProps): ReactNode {
  const { state: permission, request } = usePermission(CAMERA_PERMISSION);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // On web, expo-camera restarts the stream whenever this callback changes.
  const handleFailure = useCallback(() => setHasCameraFailed(true), []);

  useEffect(() => {
    if (permission === 'undetermined') {
      void request();
    }
  }, [permission, request]);

  const isUnavailable = hasCameraFailed || permission === 'unsupported';

  function renderContent(): ReactNode {
    if (isUnavailable) {
      return <EmptyState icon={CameraOff} title="The camera is not available" />;
    }
    if (permission === 'granted') {
      return (
        <>
          <Viewfinder {...viewfinderProps} onFailure={handleFailure} />
          <AppText variant="title" isCentered>
            {caption}
          </AppText>
        </>
      );
    }
    if (permission === undefined) {
      return null;
    }
    const isWeb = Platform.OS === 'web';
    const opensSettings = permission === 'denied' && !isWeb;
    return (
      <View style={styles.permission}>
        <EmptyState
          icon={CameraOff}
          title={permission === 'denied' ? 'Camera access is off' : 'Scanning needs the camera'}
          message={`Allow the camera in ${isWeb ? 'this site’s settings' : 'Settings'} to scan codes. No pictures are saved.`}
        />
        <Button
          variant="secondary"
          label={opensSettings ? 'Open settings' : 'Allow camera'}
          onPress={() => void (opensSettings ? Linking.openSettings() : request())}
        />
      </View>
    );
  }

  const hasCamera = !isUnavailable && (permission === 'granted' || permission === undefined);
  return (
    <FullScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          right={<IconButton label="Close" icon={X} onPress={onClose} />}
        />
      }
      error={error}
      footer={renderActions?.(hasCamera)}
      contentStyle={styles.content}
    >
      {renderContent()}
      {children}
    </FullScreenLayout>
  );
}

const { viewfinderMaxWidth, cornerLength, cornerStroke } = scannerSizes;

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  permission: { alignItems: 'center' },
  viewfinder: {
    width: '100%',
    maxWidth: viewfinderMaxWidth,
    aspectRatio: 1,
    alignSelf: 'center',
    padding: spacing.md,
  },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.display,
    backgroundColor: colors.display,
  },
  camera: { flex: 1 },
  corner: {
    position: 'absolute',
    width: cornerLength,
    height: cornerLength,
    borderTopWidth: cornerStroke,
    borderLeftWidth: cornerStroke,
    borderTopLeftRadius: radii.sheet,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
