import { availableRecognition, listen, mayListen } from '../device/recognizer';
import { oneAtATime } from '../model/oneAtATime';
import { Refusal } from '../model/refusal';
import type { EditorSession } from './editor/session';
import { edited } from './text/results';

export interface DictationPrompts {
  /** Asks whether the audio may leave the device. */
  mayGoOnline(): Promise<boolean>;
  onListening(): void;
}

/** The recognizer goes on for a moment after Stop, and its events do not say which dictation they belong to. */
const inTurn = oneAtATime();
let phraseNumber = 0;

/** Writes what is said into the open note, at the cursor. Resolves when it is stopped or the recognizer ends. */
export async function dictate(
  editor: EditorSession,
  prompts: DictationPrompts,
  stopper: AbortController,
): Promise<void> {
  const { draft, page } = editor;
  if (editor.state.getState().access === 'readOnly') throw new Refusal('noteReadOnly');
  const recognition = await availableRecognition();
  if (!recognition.isOnDevice && !(await prompts.mayGoOnline())) return;
  if (!(await mayListen(recognition))) throw new Refusal('dictationDenied');

  let failure: unknown;
  const write = (heard: string, isFinal: boolean): void => {
    const phrase = { number: phraseNumber, text: heard.replace(/\s+/g, ' ').trim() };
    if (isFinal) phraseNumber++;
    if (phrase.text === '' || editor.draft !== draft) return;
    edited(page.call('writePhrase', phrase)).catch((cause: unknown) => {
      failure = cause;
      stopper.abort();
    });
  };
  await inTurn(async () => {
    if (stopper.signal.aborted) return;
    phraseNumber++;
    prompts.onListening();
    await listen(recognition, write, stopper.signal);
  });
  if (failure) throw failure;
}
