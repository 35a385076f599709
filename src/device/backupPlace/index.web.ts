import type { BackupPlace, SaveBackup } from './contract';

const download: SaveBackup = async (address, name) =>
  Object.assign(document.createElement('a'), { href: address, download: name }).click();

export const backupPlace: BackupPlace = { pick: async () => download, share: null };
