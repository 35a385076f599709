import { Linking } from 'react-native';
import type { OpenSystemSettings } from './contract';

export const openSystemSettings: OpenSystemSettings = async () => Linking.openSettings();
