import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { nextStep } from '@stowshot/data';

import { HeaderAction, Screen } from '@app/components/Screen';
import {
  type LocalShipment,
  type OpenShipment,
  useMasterName,
  useStepsPending,
} from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { useSubmit } from '../../hooks/useSubmit';
import { MissingShipment } from '../MissingShipment';
import { MoreActions } from './MoreActions';
import { ShipmentActions } from './ShipmentActions';
import { ShipmentSummary } from './ShipmentSummary';
import { type ChecklistControls, StepChecklist } from './StepChecklist';
import { SyncBanners } from './SyncBanners';

interface ShipmentDetailProps extends OpenShipment {
  onDeleted?: () => void;
}

export function ShipmentDetail({
  shipment,
  ...open
}: ShipmentDetailProps): ReactElement {
  const besideList = useWidthClass() === 'desk';
  if (shipment)
    return <FoundShipment key={shipment.id} {...open} shipment={shipment} />;
  return (
    <Screen title="Shipment" width="wide" back={!besideList}>
      <MissingShipment {...open} />
    </Screen>
  );
}

function FoundShipment({
  onDeleted,
  ...open
}: ShipmentDetailProps & { shipment: LocalShipment }): ReactElement {
  const { shipment, steps, photos, refresh } = open;
  const navigation = useNavigation();
  const besideList = useWidthClass() === 'desk';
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
      width="wide"
      scroll={false}
      back={!besideList}
      actions={
        <View style={styles.actions}>
          {may('submit') && (
            <HeaderAction
              icon="file-document-outline"
              label="Report"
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
        onRefresh={refresh}
        header={
          <>
            <SyncBanners {...open} />
            <ShipmentSummary shipment={shipment} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.sm },
});
