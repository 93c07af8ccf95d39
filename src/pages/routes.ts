import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PageParamList = {
  CalculateHome: undefined;
  Rate: undefined;
  More: undefined;
  About: undefined;
};

export type TabName = 'CalculateTab' | 'TrackTab' | 'RateTab' | 'StoreTab' | 'MoreTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<PageParamList> | undefined>;

export type RouteParamList = PageParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type PageProps<Name extends keyof PageParamList> = NativeStackScreenProps<
  RouteParamList,
  Name
>;
