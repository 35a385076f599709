import { screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { launchApp, loadedEditor, tap } from './support/app';

async function startNote() {
  await launchApp();
  await tap('Add');
  await tap('New note');
  await loadedEditor();
}

it('places the toolbar from the known top inset, which needs no window to measure', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
  await startNote();
  const { automaticOffset, keyboardVerticalOffset } = screen
    .getByTestId('editor-pane')
    .findByProps({ behavior: 'padding' }).props;
  expect([automaticOffset, keyboardVerticalOffset]).toEqual([undefined, 47]);
});

it("leaves the status bar to the theme, where iOS's WebView would put back its first style", async () => {
  await startNote();
  expect(screen.getByTestId('web-view')).toHaveProp('autoManageStatusBarEnabled', false);
});

it("raises Android's keyboard though an earlier attempt was refused", async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  // React Native counts an input as focused from the request on, and passes on no second request.
  const input = { countsAsFocused: true, hasKeyboard: false };
  jest.mocked(TextInput.prototype.blur).mockImplementation(() => void (input.countsAsFocused = false));
  jest.mocked(TextInput.prototype.focus).mockImplementation(() => {
    input.hasKeyboard ||= !input.countsAsFocused;
  });
  await startNote();
  await waitFor(() => expect(input.hasKeyboard).toBe(true));
  android.restore();
});
