import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params can be typed into the address bar, so each is text that its screen must check.

export type ShipmentFilterParams = {
  q?: string;
  status?: string;
  stage?: string;
  flagged?: string;
  customerId?: string;
  siteId?: string;
  submittedOn?: string;
  sort?: string;
  order?: string;
};

type PhotoFilterParams = {
  q?: string;
  stepId?: string;
  takenBy?: string;
  customerId?: string;
  siteId?: string;
  from?: string;
  to?: string;
  flagged?: 'true';
};

export type TabParams = {
  Shipments: ShipmentFilterParams | undefined;
  Repository: PhotoFilterParams | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  PasteLink: undefined;
  SignUp: { email?: string } | undefined;
  SignUpConfirm: { code?: string } | undefined;
  Reset: { email?: string } | undefined;
  ResetConfirm: { code?: string } | undefined;
  Invitation: { code?: string } | undefined;
  EnterOrganisation: undefined;

  Enrol: { code?: string } | undefined;
  WhoIsWorking: undefined;
  EnterPin: { workerId: string };
  AdminVisit: undefined;
  ChangePin: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewShipment: undefined;
  FindShipment: undefined;
  ImportShipments: undefined;
  EditShipment: { shipmentId: string };
  /** On a desk the list stays beside it, and so does the list's filter. */
  ShipmentDetail: { shipmentId: string } & ShipmentFilterParams;
  /** `tagged` tells the camera that the form above it was saved, not cancelled. */
  Capture: { shipmentId: string; stepId: string; tagged?: string };
  /** With `aiFill`, that tool starts at once. `answered` means that Pass or Fail has just taken the photo. */
  PhotoTagging: {
    shipmentId: string;
    photoId: string;
    aiFill?: string;
    answered?: string;
  };
  DrawOnPhoto: { shipmentId: string; photoId: string };
  Uploads: undefined;
  /** With `shipmentId`, the neighbours are that shipment's photos; otherwise those that pass the filter. */
  PhotoViewer: { photoId: string; shipmentId?: string } & PhotoFilterParams;
  /** `templateId` is that of the report from which the sender came. */
  ShipmentLinks: { shipmentId: string; templateId?: string };
  ShipmentHistory: { shipmentId: string };
  ShipmentReports: { shipmentId: string };
  ReportPreview: { reportId: string };

  Profile: undefined;
  Password: undefined;
  OrganisationSettings: undefined;
  QrSplit: undefined;
  /** Without a `masterId`, here and below, it is the first master in use. */
  Master: { masterId?: string } | undefined;
  /** A `stepId` of `new` adds a step. */
  StepEditor: { stepId: string; masterId?: string };
  Templates: undefined;
  NewTemplate: undefined;
  EditTemplate: { templateId: string };
  Users: undefined;
  /** With a `customerId`, it starts as an invitation to that customer's viewer. */
  InviteUser: { customerId?: string } | undefined;
  AddPeople: undefined;
  SharedDevices: undefined;
  NewDevice: undefined;
  OtherSystems: undefined;
  NewApiKey: undefined;
  NewWebhook: undefined;
  Webhook: { webhookId: string };
  EditWebhook: { webhookId: string };
  Customers: undefined;
  /** An id of `new`, here and for a site, adds one. */
  CustomerEditor: { customerId: string };
  Sites: undefined;
  SiteEditor: { siteId: string };
  Keeping: undefined;
  DeletedShipments: undefined;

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
