import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params can be typed into the address bar, so each is text that its screen must check.

export type TabParams = {
  Shipments: { q?: string; status?: string } | undefined;
  Repository:
    | {
        tag?: string;
        stepId?: string;
        takenBy?: string;
        from?: string;
        to?: string;
      }
    | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  SignUpConfirm: { code?: string } | undefined;
  Reset: undefined;
  ResetConfirm: { code?: string } | undefined;
  Invitation: { code?: string } | undefined;
  JoinOrganisation: { code?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewShipment: undefined;
  EditShipment: { shipmentId: string };
  ShipmentDetail: { shipmentId: string };
  Capture: { shipmentId: string; stepId: string };
  PhotoTagging: { shipmentId: string; photoId: string };
  Uploads: undefined;
  /** With `shipmentId`, the neighbours are that shipment's photos. */
  PhotoViewer: { photoId: string; shipmentId?: string };
  ReportPreview: { reportId: string };

  Profile: undefined;
  Password: undefined;
  Organisation: undefined;
  QrSplit: undefined;
  Master: undefined;
  NewStep: undefined;
  EditStep: { stepId: string };
  Templates: undefined;
  NewTemplate: undefined;
  EditTemplate: { templateId: string };
  Users: undefined;

  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
