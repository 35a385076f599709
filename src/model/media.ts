import { clamp } from 'es-toolkit/math';
import type { Attachment } from './entities';

/** An attachment whose files are in place, and that no note holds yet. */
export type Media = Omit<Attachment, 'noteId'>;

export interface Size {
  width: number;
  height: number;
}

const HD = { longSide: 1280, shortSide: 720 };
const TALLEST_PIXELS = 16_000;

export const longestSide = ({ width, height }: Size): number => Math.max(width, height);

/** The same shape with no side over `limit`. Nothing is enlarged. */
export function shrunkTo(size: Size, limit: number): Size {
  const scale = Math.min(1, limit / longestSide(size));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

/** `limit`, or for a tall picture, such as a long screenshot, the longest side that keeps it half that wide. */
export function readableSide({ width, height }: Size, limit: number): number {
  return clamp((limit / 2) * (height / width), limit, TALLEST_PIXELS);
}

/** The longest side at which a video of this shape is 720p. */
export function longestSideAt720p(size: Size): number {
  const elongation = longestSide(size) / Math.min(size.width, size.height);
  return Math.min(HD.longSide, Math.floor(HD.shortSide * elongation));
}

/** A length of time as a player shows it: 0:05, 12:30 or 1:00:00. */
export function clockOf(ms: number): string {
  const seconds = Math.round(ms / 1000);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const padded = (count: number): string => String(count).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(seconds % 60)}`;
}
