import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {MeasurementCreate, ReportCreate} from '@/api/generated';
import type {LatLng} from '@/domain/geometry';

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
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
