import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { reinstall, scheduleNotificationAsync, system } from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { App } from '../App';
import { listTodoItems } from '../src/db/todoItemTable';
import { launchApp, loadedEditor, onPhoneNotebook, tap } from './support/app';
import { remind, writeList, writeRemindedNote } from './support/planning';
import { writeTextNote } from './support/textNote';
import { setTimeZone } from './support/timeZone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const BANNER = 'Notifications are off — enable in system settings';
const FAR_AHEAD = '2099-01-01T09:00';

const untilPending = (count: number) => waitFor(() => expect(system.pending.size).toBe(count));

/** For a button whose work starts to show before the test's next wait. */
async function tapAndSettle(label: string) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

async function pick(label: string, moment: Date) {
  await tap(label);
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, moment);
  await tap(label);
}

beforeEach(reinstall);

it('acceptance check 7: reminder fires', async () => {
  // Elsewhere, two minutes from now can fall in an hour that the clocks repeat.
  setTimeZone('UTC');
  await onPhoneNotebook((db) => writeTextNote(db, 'Dentist', 'Bring the card'));
  await launchApp();
  fireEvent.press(await screen.findByText('Dentist'));
  await loadedEditor();
  await tap('More');
  await tap('Reminder');
  const inTwoMinutes = new Date(Date.now() + 120_000);
  await pick('Date', inTwoMinutes);
  await pick('Time', inTwoMinutes);
  await tapAndSettle('Save');
  await untilPending(1);
  await tap('Back');
  await screen.findByLabelText('Add');

  system.isAppInFront = true;
  await system.deliverUntil(inTwoMinutes.getTime());
  expect(system.shown).toMatchObject([
    { date: inTwoMinutes.setSeconds(0, 0), request: { content: { title: 'Dentist' } } },
  ]);
  act(system.tapLatest);
  expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
});

it.each([
  ['note', 'Dentist', () => screen.findByDisplayValue('Dentist')],
  ['todoItem', 'Rent', () => screen.findByLabelText('Options for Rent')],
] as const)('a tap that starts the app opens its %s, and the next start does not', async (kind, id, find) => {
  system.permission = 'granted';
  await onPhoneNotebook(async (db) => {
    await writeTextNote(db, 'Dentist');
    await writeList(db, 'Bills', ['Rent']);
    await remind(db, { kind, id }, FAR_AHEAD);
  });
  await launchApp();
  await untilPending(1);
  screen.unmount();

  await system.deliverUntil(Date.parse(FAR_AHEAD));
  system.tapLatest();
  render(<App />);
  expect(await find()).toBeOnTheScreen();
  expect(system.lastResponse).toBeNull();
});

it('shows the banner until notifications are allowed in settings, and then sets the alarm', async () => {
  system.permission = 'denied';
  jest.mocked(AppState.addEventListener).mockClear();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await onPhoneNotebook((db) => writeRemindedNote(db, 'Dentist', FAR_AHEAD));
  await launchApp();
  await screen.findByText(BANNER);
  await tapAndSettle('Turn on');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  system.permission = 'granted';
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await untilPending(1);
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

it('takes back the alarm as a note is deleted, and sets it again on Undo', async () => {
  system.permission = 'granted';
  await onPhoneNotebook((db) => writeRemindedNote(db, 'Dentist', FAR_AHEAD));
  await launchApp();
  await untilPending(1);
  fireEvent(screen.getByText('Dentist'), 'longPress');
  await tap('Delete');
  await untilPending(0);
  await tap('Undo');
  await untilPending(1);
});

it('says when the system refuses an alarm, and can try again', async () => {
  system.permission = 'granted';
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('busy'));
  await onPhoneNotebook((db) => writeRemindedNote(db, 'Dentist', FAR_AHEAD));
  await launchApp();
  await screen.findByText(/Reminders could not be scheduled/);
  await tapAndSettle('Retry');
  await untilPending(1);
});

it('renders only the ticked row of 1,000 again, and gives a drag its two nudges', async () => {
  const boxes = Array.from({ length: 1000 }, (_, index) => `Box ${index}`);
  await onPhoneNotebook((db) => db.transaction((tx) => writeList(tx, 'Move', boxes)));
  await launchApp();
  await tap('To-dos');
  fireEvent.press(await screen.findByText('Move'));
  const rowProps = () =>
    screen
      .getAllByTestId('todo-row')
      .slice(0, 16)
      .map(({ props }) => props);
  await screen.findByLabelText('Box 3');
  const before = rowProps();
  await tapAndSettle('Box 3');
  await screen.findByText('1 of 1,000 done', { includeHiddenElements: true });
  expect(rowProps().flatMap((props, index) => (props === before[index] ? [] : index))).toEqual([3]);

  fireEvent(screen.getAllByTestId('todo-grip', { includeHiddenElements: true })[0], 'longPress');
  fireEvent(screen.getByTestId('todo-rows'), 'reorder', { from: 0, to: 2 });
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light'], ['medium']]);
  await waitFor(async () =>
    expect((await onPhoneNotebook((db) => listTodoItems(db, 'Move')))[2].id).toBe('Box 0'),
  );
});
