import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Destination } from '../model/destination';
import type { SearchRequest } from '../search/request';

/** The screens under the editor pane. */
export type InnerRoutes = {
  Home: undefined;
  Search: undefined;
  Folders: undefined;
  Trash: { matching?: SearchRequest } | undefined;
  Settings: undefined;
  Calendar: undefined;
  Plans: undefined;
  TodoList: { id: string };
};

/** The workspace, and the screens that cover it, editor and all. */
export type OuterRoutes = {
  Workspace: NavigatorScreenParams<InnerRoutes> | undefined;
  AudioRecorder: Destination;
  VideoRecorder: Destination;
  DrawingBoard: Destination & { attachmentId?: string };
  SignaturePad: Destination;
  Scan: Destination;
};

export type InnerScreen<Name extends keyof InnerRoutes> = NativeStackScreenProps<InnerRoutes, Name>;
export type OuterScreen<Name extends keyof OuterRoutes> = NativeStackScreenProps<OuterRoutes, Name>;
