import { Fragment, Slice, type Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { tellHost } from '../host';
import { inertTemplate } from '../pastedHtml';

// `randomUUID` needs a secure origin, which a WebView's HTML string lacks.
const freshId = (): string =>
  Array.from(crypto.getRandomValues(new Uint32Array(4)), (part) => part.toString(16)).join('-');

function withOwnId(node: Node): Node {
  if (node.type.name !== 'attachment')
    return node.isTextblock || node.isLeaf ? node : node.copy(withOwnIds(node.content));
  const id = freshId();
  tellHost('blockCopied', { originalId: node.attrs.id, id });
  return node.type.create({ id });
}

const withOwnIds = ({ content }: Fragment): Fragment => Fragment.fromArray(content.map(withOwnId));

function dataUriOf(file: File): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    // A file that cannot be read comes out empty, and the app then says so.
    reader.onloadend = () => resolve(String(reader.result ?? ''));
    reader.readAsDataURL(file);
  });
}

/** Sends the clipboard's pictures to the app, and returns whether it held nothing else. */
function takePictures(clipboard: DataTransfer): boolean {
  const html = clipboard.getData('text/html');
  const files = [...(clipboard.files ?? [])].filter(({ type }) => type.startsWith('image/'));
  if (files.length === 0 && !html.includes('data:image/')) return false;

  const { content } = inertTemplate(html);
  const hasWords = /\S/.test(content.textContent ?? '');
  // Office apps add a picture of the copied text. iOS lists a page's pictures as files, behind blob: addresses.
  const areFilesContent =
    files.length > 0 && (!hasWords || content.querySelector('img[src^="blob:"]') !== null);
  const embedded = [...content.querySelectorAll('img')]
    .map((image) => image.getAttribute('src') ?? '')
    .filter((source) => /^data:image\/(png|jpe?g|gif|webp);base64,/i.test(source));
  void Promise.all(areFilesContent ? files.map(dataUriOf) : embedded).then((dataUris) => {
    const pictures = dataUris.map((dataUri) => dataUri.slice(dataUri.indexOf(',') + 1));
    if (pictures.length > 0) tellHost('picturesPasted', pictures);
  });
  return !hasWords && (areFilesContent || embedded.length > 0);
}

/** A pasted block becomes this note's own attachment, and so does a pasted picture. None is ever fetched. */
export const pastedMedia = new Plugin({
  props: {
    transformPasted: ({ content, openStart, openEnd }) => new Slice(withOwnIds(content), openStart, openEnd),
    handlePaste: (_view, { clipboardData }) => Boolean(clipboardData && takePictures(clipboardData)),
  },
});
