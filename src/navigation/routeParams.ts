import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {MeasurementCreate, ReportCreate} from '@/api/generated';
import type {LatLng} from '@/domain/geometry';
import type {Question} from '@/domain/measurementAnswers';

/** An end of a route: a place, an address or a picked point. */
export type RouteEndpoint = LatLng & {label: string; placeId?: string};

export type TabParamList = {
  /** `focus` moves the camera; with a placeId it also opens that place's sheet. */
  Map:
    | {focus?: LatLng & {zoomLevel: 'street' | 'district'; placeId?: string}}
    | undefined;
  Saved: undefined;
  Contribute: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CategoryFilter: undefined;
  Search: undefined;
  PlaceDetail: {placeId: string};
  Sizes: undefined;
  About: undefined;
  Licenses: undefined;
  SignIn: undefined;
  SignUp: {email?: string} | undefined;
  PasswordReset: {email?: string} | undefined;
  Account: undefined;
  Measure: {
    placeId: string;
    /** The record to edit. */
    measurement?: MeasurementCreate & {measuredAt: string};
    /** The question to start at, instead of the first. */
    initialQuestion?: Question;
  };
  AddPlace: {initialPosition?: LatLng} | undefined;
  EditPlace: {placeId: string};
  AddPhotos: {placeId: string};
  PhotoViewer: {placeId: string; photoId: string};
  ReportIssue: {
    placeId: string;
    photoId?: string;
    /** The record to edit. */
    report?: ReportCreate;
  };
  Moderation: undefined;
  ModerationPlace: {placeId: string};
  RoutePlanner:
    {origin?: RouteEndpoint; destination?: RouteEndpoint} | undefined;
  ParkingList: {placeId: string};
  ToiletList:
    | {
        /** Lists the toilets around this place instead of around the user. */
        placeId?: string;
      }
    | undefined;
  MeasureNearby: undefined;
  OsmLink: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
