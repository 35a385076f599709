import { Refusal } from '../../model/refusal';
import type { OpenSystemSettings } from './contract';

export const openSystemSettings: OpenSystemSettings = () => Promise.reject(new Refusal('settingsInBrowser'));
