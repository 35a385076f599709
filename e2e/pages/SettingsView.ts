import { readFileSync } from 'node:fs';
import { AnyView } from './AnyView';

export class SettingsView extends AnyView {
  readonly sheet = this.page.getByRole('dialog');

  row(label: string) {
    return this.page.getByRole('button', { name: label });
  }

  /** Backs up, and returns the downloaded file. The sheet that says so stays open. */
  async backUp() {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press('Backup now')]);
    await this.page.getByRole('dialog', { name: 'Backup saved' }).waitFor();
    return readFileSync(await download.path());
  }

  /** Picks a backup, given as its content or its path. */
  async pickBackup(zip: Buffer | string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('Restore from file'),
    ]);
    const renamed = { name: 'renamed (1)', mimeType: 'application/octet-stream' };
    await chooser.setFiles(typeof zip === 'string' ? zip : { ...renamed, buffer: zip });
  }

  restored() {
    return this.notice.filter({ hasText: 'Backup restored' }).waitFor();
  }
}
