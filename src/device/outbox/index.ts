import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { PAGE_MARGIN_POINTS as MARGIN } from '../../document/printPage';
import { paperOf } from '../../model/paper';
import { cache, documents } from '../files';
import type { Outbox } from './contract';

/** Android passes shared text through a buffer of 1 MB, more than once, and fails when that overflows. */
const LONGEST_MESSAGE = 50_000;
const OUTGOING = 'outgoing';

/** The receiving app reads the file after the sheet has closed, so it stays until the next one is made. */
async function sendNewFile(
  name: string,
  mimeType: string,
  make: (path: string) => Promise<void>,
): Promise<void> {
  const path = `${OUTGOING}/${name}`;
  await cache.remove(OUTGOING);
  await make(path);
  await shareAsync(await cache.address(path), { mimeType });
}

export const outbox: Outbox = {
  async sendText(text, fileStem) {
    if (text.length <= LONGEST_MESSAGE) await Share.share({ message: text });
    else
      await sendNewFile(`${fileStem}.txt`, 'text/plain', (path) =>
        cache.writeBytes(path, new TextEncoder().encode(text)),
      );
    return true;
  },
  sendFile: async (path, mimeType) => shareAsync(await documents.address(path), { mimeType }),
  async sendAsPdf(html, fileStem) {
    // iOS takes its margins from here, and Android from the page's own styles.
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    const paper = paperOf(getLocales()[0].regionCode);
    const { uri } = await printToFileAsync({ html, ...paper, margins, textZoom: 100 });
    await sendNewFile(`${fileStem}.pdf`, 'application/pdf', (path) => cache.takeIn(uri, path, 'move'));
  },
};
