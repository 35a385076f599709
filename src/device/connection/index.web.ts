import type { IsOffline } from './contract';

export const isOffline: IsOffline = async () => !navigator.onLine;
