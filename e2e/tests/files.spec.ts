import type { JSHandle } from '@playwright/test';
import type { FileArea } from '../../src/device/files/contract';
import { test as base, expect } from '../fixtures';
import { fillDisk, openBlankPage, serveModule } from '../support/storage';

const test = base.extend<{ documents: JSHandle<FileArea> }>({
  async documents({ page }, provide) {
    await serveModule(page, '/files.js', 'src/device/files/index.web.ts');
    await openBlankPage(page);
    await provide(await page.evaluateHandle("import('/files.js').then(({ documents }) => documents)"));
  },
});

test.describe('the browser’s files', () => {
  test('give every byte back, across the edges of blocks and from an array that is filled again', async ({
    documents,
  }) => {
    const wrongReads = await documents.evaluate(async (area) => {
      const content = Uint8Array.from({ length: 3_300_000 }, (_, place) => place % 251);
      const writer = await area.openWriter('large');
      const piece = new Uint8Array(110_000);
      for (let offset = 0; offset < content.length; offset += piece.length) {
        piece.set(content.subarray(offset, offset + piece.length));
        await writer.write(piece);
      }
      await writer.close();

      const reader = await area.openReader('large');
      const wrong: number[][] = [];
      for (const [step, length] of [
        [50_001, 50_001],
        [700_003, 30],
        [1_100_000, 1_200_000],
      ]) {
        for (let offset = 0; offset < content.length + step; offset += step) {
          const expected = content.subarray(offset, offset + length);
          if (indexedDB.cmp(await reader.read(offset, length), expected) !== 0) wrong.push([offset, length]);
        }
      }
      return wrong;
    });
    expect(wrongReads).toEqual([]);
  });

  test('read little in vain when a zip’s files are in another order', async ({ documents }) => {
    const timesOver = await documents.evaluate(async (area) => {
      await area.writeBytes('zip', new Uint8Array(4_000_000));
      const reader = await area.openReader('zip');
      const { arrayBuffer } = Blob.prototype;
      let fetched = 0;
      Blob.prototype.arrayBuffer = function () {
        fetched += this.size;
        return arrayBuffer.call(this);
      };
      for (let end = reader.size; end > 0; end -= 40_000) await reader.read(end - 40_000, 40_000);
      return fetched / reader.size;
    });
    expect(timesOver).toBeLessThan(2);
  });

  test('report a full disk that shows only at the close, and leave the file unlocked', async ({
    page,
    documents,
  }) => {
    const writer = await documents.evaluateHandle((area) => area.openWriter('backup/small'));
    await writer.evaluate(({ write }) => write(new Uint8Array(1000)));
    const freeSpace = await fillDisk(page);
    await expect(writer.evaluate(({ close }) => close())).rejects.toThrow(/quota/i);
    await documents.evaluate((area) => area.remove('backup'));
    await freeSpace();
    await documents.evaluate((area) => area.writeBytes('backup/small', new Uint8Array(5)));
    expect(await documents.evaluate((area) => area.size('backup/small'))).toBe(5);
  });

  test('make their folders again once the site’s data has been cleared', async ({ documents }) => {
    const listings = await documents.evaluate(async (area) => {
      const clear = async () =>
        (await navigator.storage.getDirectory()).removeEntry('documents', { recursive: true });
      await area.writeBytes('media/old', Uint8Array.of(1));
      await clear();
      const cleared = await area.list('media');
      await area.writeBytes('media/written', Uint8Array.of(1));
      const written = await area.list('media');
      await clear();
      await area.writeBytes('restoring/0', Uint8Array.of(1));
      await area.move('restoring/0', 'media/moved');
      return [cleared, written, await area.list('media')];
    });
    expect(listings).toEqual([[], ['media/written'], ['media/moved']]);
  });
});
