import type { SkImage } from '@shopify/react-native-skia';
import type { Sketch, Stroke } from '../model/sketch';
import { imageOf, type Ink } from './ink';

/** The latest strokes stay out of the image, so that a stroke or an Undo seldom needs a new one. */
const FRESH_STROKES = { usual: 8, most: 16 };

/** Keeps a sheet's older strokes as one image, so that a frame costs the same however full the sheet is. */
export class DryInk {
  private dried: Stroke[] = [];
  private image: SkImage | undefined;
  /** The canvas may still be drawing the image before this one. */
  private retired: SkImage | undefined;

  inkOf(sketch: Sketch): Ink {
    const { strokes } = sketch;
    const isStillRight = this.dried.every((stroke, index) => stroke === strokes[index]);
    if (!isStillRight || strokes.length - this.dried.length > FRESH_STROKES.most) {
      const dried = strokes.slice(0, -FRESH_STROKES.usual);
      const image = isStillRight
        ? imageOf({ ...sketch, strokes: dried.slice(this.dried.length), under: this.image })
        : imageOf({ ...sketch, strokes: dried });
      this.retired?.dispose();
      [this.dried, this.retired, this.image] = [dried, this.image, image];
    }
    return { ...sketch, under: this.image, strokes: strokes.slice(this.dried.length) };
  }

  release(): void {
    this.retired?.dispose();
    this.image?.dispose();
    [this.dried, this.retired, this.image] = [[], undefined, undefined];
  }
}
