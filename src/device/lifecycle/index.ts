import { AppState, Platform } from 'react-native';
import type { AskBeforeExit, TakeLeftBehind, WatchAppExit } from './contract';

export const watchAppExit: WatchAppExit = (save) => {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state !== 'active' && save()),
    // Android's Recents view can swipe away an app that is still "active".
    ...(Platform.OS === 'android' ? [AppState.addEventListener('blur', save)] : []),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** A phone lets an app finish its write in the background. */
export const takeLeftBehind: TakeLeftBehind = async () => undefined;

/** A phone never asks before it stops an app. */
export const askBeforeExit: AskBeforeExit = () => () => undefined;
