import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { i18n, type Words } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { size, space } from '@app/theme';

import type { CameraObstacle } from '../hooks/useCameraAccess';

const EXPLANATIONS: Record<CameraObstacle, { title: Words; message: Words }> = {
  denied: {
    title: () => i18n.t('Camera permission is off'),
    message: () =>
      i18n.t(
        'Stowshot needs the camera to photograph the cargo and scan its labels, and is not allowed to use it.',
      ),
  },
  noCamera: {
    title: () => i18n.t('No camera found'),
    message: () =>
      i18n.t(
        'Stowshot needs a camera to photograph the cargo and scan its labels. Check that one is connected and has permission.',
      ),
  },
  oldBrowser: {
    title: () => i18n.t('This browser is too old for the camera'),
    message: () =>
      i18n.t(
        'Update it, or take the photos with the camera app and add them from the gallery.',
      ),
  },
  failed: {
    title: () => i18n.t('The camera stopped'),
    message: () =>
      i18n.t('Another app may be using it. Close that app and try again.'),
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
  const { title, message } = EXPLANATIONS[obstacle];
  const stopped = obstacle === 'failed';
  const settingsHelp = obstacle === 'denied' || obstacle === 'noCamera';
  const retry = (
    <Button
      large
      kind={stopped ? 'primary' : 'plain'}
      icon="refresh"
      label={i18n.t('Try again')}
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
        title={title()}
        message={message()}
      >
        <View style={styles.actions}>
          {stopped && retry}
          {onGallery && (
            <Button
              large
              kind={stopped ? 'secondary' : 'primary'}
              icon="image-multiple-outline"
              label={i18n.t('Gallery')}
              onPress={onGallery}
            />
          )}
          {settingsHelp && (
            <Button
              large
              kind="secondary"
              icon="cog-outline"
              label={i18n.t('Settings')}
              onPress={onSettings ?? instruct}
            />
          )}
          {settingsHelp && instructing && (
            <>
              <Banner
                tone="muted"
                title={i18n.t('Allow the camera in this browser')}
                message={i18n.t(
                  'Press the icon at the start of the address bar, set Camera to Allow, then try again.',
                )}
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
