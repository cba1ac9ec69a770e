import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { size, space } from '@app/theme';

import type { CameraObstacle } from '../hooks/useCameraAccess';

const EXPLANATIONS: Record<CameraObstacle, { title: string; message: string }> =
  {
    denied: {
      title: 'Camera permission is off',
      message:
        'Stowshot needs the camera to photograph the cargo and scan its labels, and is not allowed to use it.',
    },
    noCamera: {
      title: 'No camera found',
      message:
        'Stowshot needs a camera to photograph the cargo and scan its labels. Check that one is connected and has permission.',
    },
    oldBrowser: {
      title: 'This browser is too old for the camera',
      message:
        'Update it, or take the photos with the camera app and add them from the gallery.',
    },
    failed: {
      title: 'The camera stopped',
      message: 'Another app may be using it. Close that app and try again.',
    },
  };

interface CameraHelpProps {
  obstacle: CameraObstacle;
  onRetry: () => void;
  /** Without it, Settings says how to allow the camera in a browser. */
  onSettings?: () => void;
  onGallery?: () => void;
}

/** Stands in the viewfinder's place when there is no picture to show. */
export function CameraHelp({
  obstacle,
  onRetry,
  onSettings,
  onGallery,
}: CameraHelpProps): ReactElement {
  const [instructing, setInstructing] = useState(false);
  const stopped = obstacle === 'failed';
  const settingsHelp = obstacle === 'denied' || obstacle === 'noCamera';
  const retry = (
    <Button
      large
      kind={stopped ? 'primary' : 'plain'}
      icon="refresh"
      label="Try again"
      onPress={onRetry}
    />
  );

  function instruct(): void {
    setInstructing(true);
    onRetry();
  }

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="camera-off-outline"
        tone="waiting"
        {...EXPLANATIONS[obstacle]}
      >
        <View style={styles.actions}>
          {stopped && retry}
          {onGallery && (
            <Button
              large
              kind={stopped ? 'secondary' : 'primary'}
              icon="image-multiple-outline"
              label="Gallery"
              onPress={onGallery}
            />
          )}
          {settingsHelp && (
            <Button
              large
              kind="secondary"
              icon="cog-outline"
              label="Settings"
              onPress={onSettings ?? instruct}
            />
          )}
          {settingsHelp && instructing && (
            <>
              <Banner
                tone="muted"
                title="Allow the camera in this browser"
                message="Press the icon at the start of the address bar, set Camera to Allow, then try again."
              />
              {retry}
            </>
          )}
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  actions: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.md,
    paddingTop: space.sm,
  },
});
