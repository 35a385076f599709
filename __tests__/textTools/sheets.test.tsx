import { network } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listNotes } from '../../src/db/noteReads';
import { onPhoneNotebook, tap } from '../support/app';
import { chooseFromMore, openLabNote, pressButton, storedLabNote } from '../support/openNote';
import { scriptedTextService } from '../support/textService';

let requests: ReturnType<typeof scriptedTextService>;

beforeEach(() => {
  requests = scriptedTextService();
  network.isConnected = true;
});

async function send(tool: string) {
  const earlier = requests.length;
  await pressButton(tool);
  await waitFor(() => expect(requests).toHaveLength(earlier + 1));
  return requests[earlier];
}

it.each(['Translate', 'Summarize'])(
  '%s leaves the note unchanged when offline, refused, slow or late',
  async (tool) => {
    const editor = await openLabNote('Rinse the beakers.');
    const before = await storedLabNote();
    await chooseFromMore(tool);

    network.isConnected = false;
    await pressButton(tool);
    expect(await screen.findByText('Needs an internet connection')).toBeVisible();
    expect(requests).toEqual([]);

    network.isConnected = true;
    (await send(tool)).refuse();
    expect(await screen.findByText(/refused the request/)).toBeVisible();

    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: tool }));
    await act(() => jest.advanceTimersByTimeAsync(14_999));
    expect(screen.queryByText(/did not answer/)).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(1));
    jest.useRealTimers();
    expect(await screen.findByText(/did not answer within 15 seconds/)).toBeVisible();

    await send(tool);
    await tap('Cancel');
    await chooseFromMore(tool);
    await screen.findByText('Whole note');
    await act(async () => requests.forEach(({ answer }) => answer(tool === 'Translate' ? 'late' : ['late'])));
    expect(screen.queryByText('late')).toBeNull();
    expect(editor.getText()).toBe('Rinse the beakers.');
    await tap('Cancel');
    await tap('Back');
    await screen.findByTestId('note-preview');
    expect(await storedLabNote()).toEqual(before);
  },
);

it('Translate sends 20,000 characters with a notice, and drops an answer in a language no longer chosen', async () => {
  const editor = await openLabNote(`${'a'.repeat(20_000)}\nnot sent`);
  await chooseFromMore('Translate');
  expect(await screen.findByText('Trimmed to the first 20,000 characters')).toBeVisible();
  const spanish = await send('Translate');
  await tap('Target language: Spanish');
  await tap('French');
  const french = await send('Translate');
  expect(french).toMatchObject({ text: 'a'.repeat(20_000), option: 'fr' });
  french.answer('<b>bonjour</b>');
  spanish.answer('hola');
  await tap('Replace');
  await waitFor(() => expect(editor.getText()).toBe('<b>bonjour</b>\n\nnot sent'));
});

it('Summarize saves its points as a new note', async () => {
  await openLabNote('Rinse the beakers.');
  await chooseFromMore('Summarize');
  await tap('8 points');
  const request = await send('Summarize');
  expect(request.option).toBe(8);
  request.answer(['Rinse', ' ', 'Dry']);
  await tap('New note');
  await waitFor(async () =>
    expect(await onPhoneNotebook(listNotes)).toMatchObject([
      { shownTitle: 'Summary of Lab', snippet: 'Rinse\nDry' },
      { shownTitle: 'Lab', snippet: 'Rinse the beakers.' },
    ]),
  );
});

it('a note without text gets a message instead of a sheet', async () => {
  await openLabNote('');
  await chooseFromMore('Translate');
  expect(await screen.findByText('This note has no text yet')).toBeVisible();
});
