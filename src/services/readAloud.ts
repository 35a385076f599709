import { hush, installedVoices, say } from '../device/speech';
import { sentencesIn } from '../document/sentences';
import { Refusal } from '../model/refusal';
import type { Settings } from '../model/settings';
import type { PageLink } from './editor/pageLink';

/** Reads the open note a sentence at a time, marking each in the page. Resolves when it ends or is stopped. */
export async function readAloud(
  page: PageLink,
  { ttsVoice, ttsRate }: Pick<Settings, 'ttsVoice' | 'ttsRate'>,
  stopping: AbortSignal,
): Promise<void> {
  const [text, voices] = await Promise.all([page.call('beginReading'), ttsVoice ? installedVoices() : []]);
  if (!/\S/.test(text)) throw new Refusal('noText');
  // A restored backup may name another phone's voice.
  const delivery = {
    voice: voices.find(({ identifier }) => identifier === ttsVoice)?.identifier,
    rate: ttsRate,
  };
  const end = (): void => {
    stopping.removeEventListener('abort', end);
    hush();
    page.tell('markSpoken', null);
  };
  stopping.addEventListener('abort', end);
  try {
    for (const span of sentencesIn(text)) {
      const mark = (): void => (stopping.aborted ? undefined : page.tell('markSpoken', span));
      if (stopping.aborted || !(await say(text.slice(...span), delivery, mark))) return;
    }
  } catch (failure) {
    // A browser reports Stop as an error.
    if (!stopping.aborted) throw failure;
  } finally {
    if (!stopping.aborted) end();
  }
}
