import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchRequest } from '../search/request';

/** The screens under the editor pane. */
export type InnerRoutes = {
  Home: undefined;
  Search: undefined;
  Folders: undefined;
  Trash: { matching?: SearchRequest } | undefined;
};

/** The workspace, and the screens that cover it, editor and all. */
export type OuterRoutes = {
  Workspace: NavigatorScreenParams<InnerRoutes> | undefined;
};

export type InnerScreen<Name extends keyof InnerRoutes> = NativeStackScreenProps<InnerRoutes, Name>;
