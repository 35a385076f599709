import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { phoneDisk } from './phoneDisk';

const SIGNATURES = { jpeg: '\xFF\xD8\xFF', png: '\x89PNG', heic: '\0\0\0\x18ftypheic' };
const SIGNATURE_BYTES = 16;

interface FakeContent {
  format: string;
  width?: number;
  height?: number;
  seconds?: number;
  /** A phone held upright stores its video sideways, with a note to turn it. */
  isTurned?: boolean;
  bytes?: number;
}

/** A file that begins like its format, and then says what the faked libraries should find in it. */
export function fakeBytes(content: FakeContent) {
  const bytes = Buffer.alloc(content.bytes ?? 1000, ' ');
  bytes.write(SIGNATURES[content.format] ?? content.format, 'latin1');
  bytes.write(JSON.stringify(content), SIGNATURE_BYTES);
  return bytes;
}

export const fakeFile = (content: FakeContent, folder = 'cache', extension = content.format) =>
  phoneDisk.put(folder, `${randomUUID()}.${extension}`, fakeBytes(content));

/** Throws for a file that `fakeBytes` did not make, as a decoder would. */
export const contentAt = (uri: string): FakeContent =>
  JSON.parse(readFileSync(phoneDisk.pathOf(uri)).toString('latin1', SIGNATURE_BYTES, 1000));

export const storedContent = (path: string) =>
  contentAt(phoneDisk.uriOf(join(phoneDisk.folder('document'), path)));

export const storedFiles = () =>
  readdirSync(phoneDisk.folder('document/media'))
    .map((name) => `media/${name}`)
    .sort();

const untouched = () => ({
  allows: { camera: true, microphone: true, backgroundRecording: true },
  /** The permissions that the app has asked for. */
  asked: new Set<string>(),
  /** The URIs that the picker answers with. None is a user who cancels. */
  picks: [] as string[],
  /** What Android kept for an app that it killed while the picker was open. */
  pendingPicks: [] as string[],
  compression: 'works' as 'works' | 'fails' | 'returnsInput' | 'cutsShort' | 'grows' | 'hangs',
  makesThumbnails: true,
});

/** How the faked phone's camera, microphone and codecs behave. */
export const phoneMedia = untouched();

export const resetPhoneMedia = () => void Object.assign(phoneMedia, untouched());

export async function askFor(permission: 'camera' | 'microphone') {
  phoneMedia.asked.add(permission);
  return { granted: phoneMedia.allows[permission] };
}

export function requireGranted(permission: 'camera' | 'microphone') {
  if (!phoneMedia.asked.has(permission) || !phoneMedia.allows[permission])
    throw new Error(`Missing ${permission} permission`);
}
