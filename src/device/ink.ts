import {
  BlendMode,
  createPicture,
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Size } from '../model/media';
import { Refusal } from '../model/refusal';
import type { Brush, Sketch, Stroke, Tool } from '../model/sketch';

/** A sheet whose older strokes may already be an image, which lies `under` the rest. */
export interface Ink extends Sketch {
  under?: SkImage;
}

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

/** The screen and the saved file are both drawn here. The eraser clears whatever layer it is drawn on. */
function drawStrokes(canvas: SkCanvas, strokes: Stroke[]): void {
  for (const stroke of strokes) {
    const [path, paint] = [pathThrough(stroke.points), paintOf(stroke)];
    canvas.drawPath(path, paint);
    path.dispose();
    paint.dispose();
  }
}

export function pictureOf(strokes: Stroke[]): SkPicture {
  return createPicture((canvas) => drawStrokes(canvas, strokes));
}

function painted({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is no memory for the picture');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

function drawInk(canvas: SkCanvas, { under, strokes }: Ink): void {
  if (under) canvas.drawImage(under, 0, 0);
  drawStrokes(canvas, strokes);
}

export function imageOf(ink: Ink): SkImage {
  return painted(ink, (canvas) => drawInk(canvas, ink));
}

function encoded(size: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void): string {
  const image = painted(size, draw);
  const base64 = image.encodeToBase64(format);
  image.dispose();
  return base64;
}

/** A PNG in base64, on `paper` or else transparent. */
export function pngOf(ink: Ink, paper?: string): string {
  return encoded(ink, ImageFormat.PNG, (canvas) => {
    drawInk(canvas, ink);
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
