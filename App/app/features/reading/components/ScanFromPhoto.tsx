import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { i18n, joinWithStops } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { DropCue } from '@app/components/DropCue';
import { InlineMessage } from '@app/components/InlineMessage';
import { useOutage } from '@app/data';
import type { GalleryPick } from '@app/device';
import { CameraModal } from '@app/features/camera/components/CameraModal';
import { useGallery } from '@app/features/camera/hooks/useGallery';
import { space } from '@app/theme';

import type { Scan } from '../hooks/useScanFromPhoto';
import { ReadingFailure } from './ReadingFailure';

/** The Shipment Editor's way to read its numbers: by camera, from the gallery or from a dropped file. */
export function ScanFromPhoto({ scan }: { scan: Scan }): ReactElement {
  const outage = useOutage();
  const focused = useIsFocused();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  function take({ pictures: [picture], refusals }: GalleryPick): void {
    setCameraOpen(false);
    setRefusal(refusals[0]);
    if (picture) scan.read(picture);
  }
  const gallery = useGallery({
    several: false,
    takesDrops: !outage && focused && !cameraOpen,
    onPick: take,
  });

  return (
    <View style={styles.scan}>
      <View style={styles.buttons}>
        <Button
          large
          kind="secondary"
          icon="camera-outline"
          label={i18n.t('Scan from photo')}
          busy={scan.busy}
          disabled={!!outage}
          onPress={() => setCameraOpen(true)}
          style={styles.main}
        />
        <Button
          large
          kind="secondary"
          label={i18n.t('Gallery')}
          disabled={!!outage}
          onPress={gallery.open}
          style={styles.lesser}
        />
        {gallery.hovering && (
          <DropCue message={i18n.t('Drop to read its numbers')} />
        )}
      </View>
      {outage && (
        <InlineMessage
          tone="waiting"
          message={joinWithStops([
            outage.title,
            i18n.t('Scanning must wait, but you can type the numbers.'),
          ])}
        />
      )}
      {!!refusal && <InlineMessage tone="wrong" message={refusal} />}
      <ReadingFailure
        failure={scan.failure}
        onRetry={() => scan.picture && scan.read(scan.picture)}
      />
      {cameraOpen && (
        <CameraModal
          title={i18n.t('Scan from photo')}
          hint={i18n.t('A container door, a seal or the paperwork')}
          onPictures={take}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scan: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 2 },
  lesser: { flexGrow: 1 },
});
