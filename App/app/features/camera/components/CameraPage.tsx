import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type CameraSize, i18n, type ScannedCode } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { DropCue } from '@app/components/DropCue';
import { LoadingState } from '@app/components/EmptyState';
import { useOrganisation } from '@app/data';
import {
  type CameraAbilities,
  type CameraControls,
  useDevice,
} from '@app/device';
import { useScreenOn } from '@app/hooks/useScreenOn';
import { useStoreSelector } from '@app/redux';
import { darkTheme, space } from '@app/theme';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { useGallery } from '../hooks/useGallery';
import { useLocation } from '../hooks/useLocation';
import { useShutter } from '../hooks/useShutter';
import type { Intake } from '../intake';
import { Blink } from './Blink';
import { CameraBar } from './CameraBar';
import { CameraGestures } from './CameraGestures';
import { CameraHelp } from './CameraHelp';
import { LensSwitch } from './LensSwitch';
import { type ShutterExtras, ShutterPanel } from './ShutterPanel';

const MOST_FAILURES_SHOWN = 5;

export interface CameraPageProps extends ShutterExtras {
  title: ReactNode;
  onClose: () => void;
  /** False while another screen covers this one. */
  active?: boolean;
  /** Without it there is no shutter and no gallery. */
  onPictures?: (intake: Intake) => unknown;
  /** Looks for codes in the live picture. */
  onCode?: (code: ScannedCode) => void;
  /** Whether the gallery may give more than one photo. */
  picksSeveral?: boolean;
  /** Whether the camera stays open after a shot. */
  continuous?: boolean;
  /** Whether shots are evidence, and so carry a location if the organisation wants one. */
  locates?: boolean;
  failures?: readonly string[];
  /** Laid over the top of the viewfinder. */
  brief?: ReactNode;
  /** Laid over its foot: near the thumb, and where no notice covers it. */
  tally?: ReactNode;
}

function summarise(failures: readonly string[]): string {
  const hidden = failures.length - MOST_FAILURES_SHOWN;
  return [
    ...failures.slice(0, MOST_FAILURES_SHOWN),
    ...(hidden > 0
      ? [
          i18n.t(
            {
              id: 'and {count} more [photos that were not added]',
              message: 'and {count} more',
            },
            { count: hidden },
          ),
        ]
      : []),
  ].join('\n');
}

/** The camera with all its controls, dark in both themes. */
export function CameraPage({
  title,
  onClose,
  active = true,
  onPictures,
  onCode,
  picksSeveral = false,
  continuous = false,
  locates = false,
  failures = [],
  brief,
  tally,
  ...extras
}: CameraPageProps): ReactElement {
  const { camera } = useDevice();
  const { width, height } = useWindowDimensions();
  const { status, ...access } = useCameraAccess();
  const torch = useStoreSelector(state => state.capture.torch);
  const organisation = useOrganisation();
  // Fixed while the camera is open, since a phone would drop the shot under way to change it.
  const [photoSize] = useState<CameraSize>(
    organisation?.photoSize === 'standard' ? 'standard' : 'full',
  );
  const controls = useRef<CameraControls>(null);
  const blink = useRef<() => void>(null);
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [live, setLive] = useState(false);
  // Not before the camera is granted: Android refuses one question while it shows another.
  const whereNow = useLocation(locates && active && status === 'granted');
  const shutter = useShutter(controls, blink, continuous, (picture, answer) =>
    onPictures?.({
      pictures: [picture],
      refusals: [],
      origin: 'camera',
      location: whereNow(),
      answer,
    }),
  );
  const gallery = useGallery({
    several: picksSeveral,
    takesDrops: active && !!onPictures,
    onPick: pick => onPictures?.({ ...pick, origin: 'gallery' }),
  });
  const sideways = width > height;
  const blocked = status !== 'granted' && status !== 'asking';
  const trouble = shutter.failed
    ? i18n.t('No photo was taken. Try again.')
    : summarise(failures);
  useScreenOn(active && !blocked);

  return (
    <ThemeProvider theme={darkTheme}>
      <SafeAreaView style={[styles.page, sideways && styles.sideways]}>
        {active && <StatusBar barStyle="light-content" />}
        <View style={styles.fill}>
          <CameraBar hasTorch={!!abilities?.hasTorch} onClose={onClose}>
            {title}
          </CameraBar>
          {!!trouble && <Banner inset tone="wrong" message={trouble} />}
          <View style={styles.fill}>
            {status === 'granted' && (
              <camera.View
                ref={controls}
                active={active}
                torch={torch}
                photoSize={photoSize}
                onCode={onCode}
                onReady={found => {
                  setAbilities(found);
                  setLive(true);
                }}
                onClosed={() => setLive(false)}
                onError={() => {
                  setAbilities(null);
                  access.reportFailure();
                }}
              />
            )}
            {!blocked && !abilities && (
              <View style={StyleSheet.absoluteFill}>
                <LoadingState label={i18n.t('Starting the camera')} />
              </View>
            )}
            <Blink ref={blink} />
            {abilities && (
              <CameraGestures controls={controls} abilities={abilities} />
            )}
            {brief}
            {blocked && (
              <CameraHelp
                obstacle={status}
                onRetry={access.ask}
                onSettings={access.openSettings}
                onGallery={onPictures && gallery.open}
              />
            )}
            <View style={[styles.foot, sideways && styles.lowFoot]}>
              {tally}
              {abilities && (
                <LensSwitch controls={controls} abilities={abilities} />
              )}
            </View>
          </View>
        </View>
        {onPictures && !blocked && (
          <ShutterPanel
            {...extras}
            sideways={sideways}
            ready={active && live && abilities !== null}
            onShutter={shutter.press}
            onGallery={gallery.open}
          />
        )}
        {gallery.hovering && <DropCue message={i18n.t('Drop to add')} />}
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkTheme.colors.photoBackdrop },
  sideways: { flexDirection: 'row' },
  fill: { flex: 1, overflow: 'hidden' },
  // In one row, clear of the middle of a low picture.
  lowFoot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  foot: {
    marginTop: 'auto',
    gap: space.sm,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
});
