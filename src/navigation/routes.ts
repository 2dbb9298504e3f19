import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProFeature } from '../domain/gates';

export type TabParamList = {
  Projects: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewProject: undefined;
  EditProject: { projectId: string };
  Resume: { projectId: string };
  LiveSession: { sessionId: string };
  Timeline: { projectId: string };
  PhotoGrid: { projectId: string };
  SessionEdit: { sessionId: string };
  PastSession: { projectId: string };
  /** `feature` is the paid feature whose gate opened Upgrade. */
  Upgrade: { feature?: ProFeature };
  Privacy: undefined;
  Sync: undefined;
  ExportBackup: undefined;
  RestoreBackup: undefined;
  Report: { projectId: string };
  VoiceCapture: { projectId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
