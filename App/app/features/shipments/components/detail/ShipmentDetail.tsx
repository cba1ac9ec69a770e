import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { i18n, nextStep } from '@stowshot/data';

import { HeaderAction, Screen } from '@app/components/Screen';
import {
  type LocalShipment,
  type OpenShipment,
  useMasterName,
  useStepsPending,
} from '@app/data';
import { useMeasuredWidth } from '@app/hooks/useMeasuredWidth';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { useShowsTable } from '../../hooks/useShowsTable';
import { useSubmit } from '../../hooks/useSubmit';
import { MissingShipment } from '../MissingShipment';
import { HoldBanner } from './HoldBanner';
import { MoreActions } from './MoreActions';
import { ShipmentActions } from './ShipmentActions';
import { ShipmentSummary } from './ShipmentSummary';
import { type ChecklistControls, StepChecklist } from './StepChecklist';
import { SyncBanners } from './SyncBanners';

/** Room for a step's name beside its camera button. */
const LEAST_CARD = 280;
/** Room for three buttons in one line. */
const LEAST_ACTION_BAR = 760;

interface ShipmentDetailProps extends OpenShipment {
  onDeleted?: () => void;
}

/** Beside the cards there is always a shipment, and so nothing to go back to. */
function useHasWayBack(): boolean {
  const onDesk = useWidthClass() === 'desk';
  return useShowsTable() || !onDesk;
}

export function ShipmentDetail({
  shipment,
  ...open
}: ShipmentDetailProps): ReactElement {
  const besideList = useWidthClass() === 'desk';
  const back = useHasWayBack();
  const windowWidth = useWindowDimensions().width;
  const [measured, onLayout] = useMeasuredWidth();
  // A guess for the first frame, which is right except beside the table.
  const width =
    measured || windowWidth - (besideList ? size.rail + size.listPane : 0);
  return (
    <View onLayout={onLayout} style={styles.pane}>
      {shipment ? (
        <FoundShipment
          key={shipment.id}
          {...open}
          shipment={shipment}
          width={width}
        />
      ) : (
        <Screen title={i18n.t('Shipment')} width="full" back={back}>
          <MissingShipment {...open} />
        </Screen>
      )}
    </View>
  );
}

function FoundShipment({
  onDeleted,
  width,
  ...open
}: ShipmentDetailProps & {
  shipment: LocalShipment;
  width: number;
}): ReactElement {
  const { shipment, steps, photos, refresh } = open;
  const navigation = useNavigation();
  const widthClass = useWidthClass();
  const back = useHasWayBack();
  const wide = widthClass !== 'phone' && width >= 2 * LEAST_CARD;
  const may = useMay(shipment);
  const masterName = useMasterName()(shipment.masterId);
  const checklist = useRef<ChecklistControls>(null);
  const { submit, refusal } = useSubmit(open, {
    onAccepted: () => checklist.current?.showStatus(),
    onRefused: () => checklist.current?.showWhatIsMissing(),
  });
  const next = may('submit') ? nextStep(steps, shipment) : undefined;
  const shipmentId = shipment.id;
  const certainSteps = useStepsPending(shipment)
    ? steps.filter(({ id }) => id in shipment.coverage)
    : steps;

  const openReports = (): void =>
    navigation.navigate('ShipmentReports', { shipmentId });

  return (
    <Screen
      title={shipment.reference}
      subtitle={masterName}
      width="full"
      scroll={false}
      back={back}
      actions={
        <View style={styles.actions}>
          {may('submit') && (
            <HeaderAction
              icon="file-document-outline"
              label={i18n.t({ id: 'Report [noun]', message: 'Report' })}
              onPress={openReports}
            />
          )}
          <MoreActions shipment={shipment} onDeleted={onDeleted} />
        </View>
      }
      footer={
        <ShipmentActions
          shipment={shipment}
          steps={steps}
          next={next}
          wide={width >= LEAST_ACTION_BAR}
          refusal={refusal}
          onSubmit={() => void submit()}
          onReport={openReports}
        />
      }
    >
      <StepChecklist
        ref={checklist}
        shipment={shipment}
        steps={certainSteps}
        photos={photos}
        next={next}
        width={width}
        room={wide ? width / LEAST_CARD : 1}
        onRefresh={refresh}
        header={
          <>
            <SyncBanners {...open} />
            <HoldBanner shipment={shipment} />
            <ShipmentSummary shipment={shipment} wide={wide} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -space.sm },
});
