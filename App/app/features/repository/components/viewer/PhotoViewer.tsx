import { type ReactElement, type ReactNode, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  describeFlag,
  flagsOf,
  i18n,
  indexItems,
  mismatchesOf,
  withTaker,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import {
  type ListedPhoto,
  type LocalPhoto,
  useAllSteps,
  usePersonName,
  useServerData,
  useShipment,
  useSiteClock,
} from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { useStepNames } from '../../hooks/useStepNames';
import { photoTime } from '../../photoTime';
import { DownloadButton } from './DownloadButton';
import { type Lookup, WhyMissing } from './MissingPhoto';
import { PhotoFacts } from './PhotoFacts';
import { PhotoStage } from './PhotoStage';
import { PhotoTags } from './PhotoTags';
import { MatchedText, PrintedText } from './PrintedText';
import { ShipmentLink } from './ShipmentLink';

interface PhotoViewerProps {
  photo: ListedPhoto;
  /** All that is known of it, once `lookup` has found that. */
  record: LocalPhoto | undefined;
  lookup: Lookup;
  /** What was searched for. */
  query: string | undefined;
  /** The list to leaf through. Without one it is the photo's shipment, step by step. */
  among: ListedPhoto[] | undefined;
  /** About that list. */
  notice: ReactNode;
  onShow: (photo: ListedPhoto) => void;
}

export function PhotoViewer({
  photo,
  record,
  lookup,
  query = '',
  among,
  notice,
  onShow,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const onPhone = useWidthClass() === 'phone';
  const [detailed, setDetailed] = useState(true);
  const { shipment, photos, steps } = useShipment(photo.shipmentId);
  const clock = useSiteClock(shipment?.siteId);
  const stepName = useStepNames([photo])(photo) || i18n.t('Photo');
  const time = photoTime(photo, clock);
  const taker = usePersonName()(photo.takenBy);
  const flags = flagsOf(
    photo,
    indexItems([...useAllSteps(), ...steps]),
    shipment ? mismatchesOf(shipment) : [],
  );
  const stored = record?.receivedAt ? { id: photo.id } : null;
  const texts = useServerData('getPrintedText', stored).data?.texts ?? [];

  const list =
    among ??
    steps.flatMap(step => photos.filter(({ stepId }) => stepId === step.id));
  const place = list.findIndex(({ id }) => id === photo.id);
  const beside = width > height;

  return (
    <Screen
      title={stepName}
      subtitle={onPhone ? time.text : withTaker(time, taker)}
      width="full"
      scroll={false}
      actions={
        <>
          <DownloadButton
            photoId={photo.id}
            record={record}
            name={`${shipment?.reference ?? ''} ${stepName} ${time.text}`}
          />
          <IconButton
            icon="information-outline"
            label={i18n.t('Details')}
            aria-expanded={detailed}
            fill={detailed ? 'accentSoft' : undefined}
            onPress={() => setDetailed(!detailed)}
          />
        </>
      }
    >
      <View style={[styles.panes, beside && styles.sideBySide]}>
        <PhotoStage
          photo={photo}
          label={i18n.t('Photo of {step}', { step: stepName })}
          previous={list[place - 1]}
          next={place >= 0 ? list[place + 1] : undefined}
          onShow={onShow}
        />
        {detailed && (
          <View style={beside ? styles.aside : styles.below}>
            <ScrollView>
              {notice}
              {flags.length > 0 && (
                <Banner
                  inset
                  tone="wrong"
                  icon="flag"
                  message={flags.map(describeFlag).join('\n')}
                />
              )}
              {record?.addedAfterSubmission && (
                <Banner
                  inset
                  tone="waiting"
                  message={i18n.t('Added after the shipment was submitted')}
                />
              )}
              <MatchedText texts={texts} query={query} />
              <ShipmentLink shipmentId={photo.shipmentId} shipment={shipment} />
              {record ? (
                <>
                  <PhotoTags photo={record} shipment={shipment} steps={steps} />
                  <PhotoFacts photo={record} />
                </>
              ) : (
                <WhyMissing {...lookup} />
              )}
              <PrintedText texts={texts} />
            </ScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, paddingTop: space.sm },
  sideBySide: { flexDirection: 'row' },
  aside: { width: size.listPane, maxWidth: '45%' },
  below: { height: '38%', paddingTop: space.md },
});
