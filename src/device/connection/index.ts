import NetInfo from '@react-native-community/netinfo';
import type { IsOffline } from './contract';

// By default the library probes a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOffline: IsOffline = async () => (await NetInfo.refresh()).isConnected === false;
