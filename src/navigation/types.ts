import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Home: undefined;
  Sessions: undefined;
  Marking: undefined;
  SessionDetail: { sessionId: string };
  Tags: undefined;
  Settings: undefined;
  Licenses: undefined;
  ReelSession: undefined;
  ReelVideo: { reelId: string };
  ReelAlign: { reelId: string };
  ReelClips: { reelId: string };
  ReelExport: { reelId: string };
  VideoMarking: { reelId: string };
};

export type ScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merged with the library's declaration.
    interface RootParamList extends RootStackParamList {}
  }
}
