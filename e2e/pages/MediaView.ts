import type { FileChooser } from '@playwright/test';
import { EditorView } from './EditorView';

type Spot = [x: number, y: number];

/** The editor's media blocks, and the screens that make them. */
export class MediaView extends EditorView {
  readonly blocks = this.body.getByRole('group');
  readonly timer = this.page.getByRole('timer');
  readonly canvas = this.page.getByRole('img', { name: 'Drawing area' });

  control(name: string) {
    return this.body.getByRole('button', { name, exact: true });
  }

  /** Resolves, to its width in pixels, once a block's picture has been decoded. */
  shownPicture(kind: string) {
    return this.body
      .locator(`img[alt="${kind}"][src]`)
      .first()
      .evaluate((image: HTMLImageElement) => image.decode().then(() => image.naturalWidth));
  }

  async insert(entry: string) {
    await this.press('Insert');
    await this.choose(entry);
  }

  async insertPictures(files: Parameters<FileChooser['setFiles']>[0], source = 'Gallery') {
    await this.insert('Image');
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.choose(source)]);
    await chooser.setFiles(files);
  }

  /** Waits until the recorder's timer has reached this many seconds. */
  recorded(seconds: number) {
    return this.page.waitForFunction(
      (least) => Number(document.querySelector('[role=timer]')?.textContent?.slice(2, 4)) >= least,
      seconds,
    );
  }

  /** Stops from inside the page, where a slow machine adds no round trips to the recording's length. */
  stopAt(seconds: number) {
    return this.button('Stop').evaluate(async (stop: HTMLElement, least) => {
      while (Number(document.querySelector('[role=timer]')?.textContent?.slice(2, 4)) < least)
        await new Promise((resolve) => setTimeout(resolve, 20));
      stop.click();
    }, seconds);
  }

  /** Draws a line between two spots, given in fractions of the sheet. */
  async stroke(from: Spot, to: Spot) {
    const { x, y, width, height } = (await this.canvas.boundingBox())!;
    await this.page.mouse.move(x + from[0] * width, y + from[1] * height);
    await this.page.mouse.down();
    await this.page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 3 });
    await this.page.mouse.up();
  }
}
