import {
  BlendMode,
  createPicture,
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Size } from '../model/media';
import { Refusal } from '../model/refusal';
import type { Brush, Sketch, Stroke, Tool } from '../model/sketch';

const NIBS: Record<Tool, { spread: number; opacity: number }> = {
  pen: { spread: 1, opacity: 1 },
  marker: { spread: 4, opacity: 0.4 },
  eraser: { spread: 6, opacity: 1 },
};

function paintOf({ tool, colour, width }: Brush): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  paint.setAlphaf(NIBS[tool].opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width * NIBS[tool].spread);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (tool === 'eraser') paint.setBlendMode(BlendMode.Clear);
  return paint;
}

/** Curves through the midpoints, so that a fast stroke has no corners. */
function pathThrough(points: Stroke['points']): SkPath {
  let [lastX, lastY] = points[0] ?? [0, 0];
  const builder = Skia.PathBuilder.Make().moveTo(lastX, lastY);
  for (const [x, y] of points.slice(1)) {
    builder.quadTo(lastX, lastY, (lastX + x) / 2, (lastY + y) / 2);
    [lastX, lastY] = [x, y];
  }
  const path = builder.lineTo(lastX, lastY).build();
  builder.dispose();
  return path;
}

const recorded = new WeakMap<Stroke, SkPicture>();

/** Each stroke is traced once, however many are drawn after it. */
function pictureOfStroke(stroke: Stroke): SkPicture {
  const picture =
    recorded.get(stroke) ??
    createPicture((canvas) => {
      const [path, paint] = [pathThrough(stroke.points), paintOf(stroke)];
      canvas.drawPath(path, paint);
      path.dispose();
      paint.dispose();
    });
  recorded.set(stroke, picture);
  return picture;
}

/** The same picture serves the screen and the saved file. Its eraser clears whatever layer it is drawn on. */
export function pictureOf(strokes: Stroke[]): SkPicture {
  const pictures = strokes.map(pictureOfStroke);
  return createPicture((canvas) => pictures.forEach((picture) => canvas.drawPicture(picture)));
}

function encoded({ width, height }: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void): string {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is no memory for the picture');
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64(format);
  image.dispose();
  surface.dispose();
  return base64;
}

/** A PNG in base64, on `paper` or else transparent. */
export function pngOf(sketch: Sketch, paper?: string): string {
  return encoded(sketch, ImageFormat.PNG, (canvas) => {
    canvas.clear(Skia.Color('transparent'));
    canvas.drawPicture(pictureOf(sketch.strokes));
    // The paper goes in last and underneath, out of the eraser's reach.
    if (paper) canvas.drawColor(Skia.Color(paper), BlendMode.DstOver);
  });
}

/** A PNG laid on `paper`, as a JPEG. Both are in base64. */
export function jpegOf(png: string, paper: string): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(png));
  if (!image) throw new Refusal('pictureUnreadable');
  const jpeg = encoded({ width: image.width(), height: image.height() }, ImageFormat.JPEG, (canvas) => {
    canvas.clear(Skia.Color(paper));
    canvas.drawImage(image, 0, 0);
  });
  image.dispose();
  return jpeg;
}
