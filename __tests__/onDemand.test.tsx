import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { onDemand } from '../src/components/onDemand';

it('tries a failed load again when next shown, and then shows what it loaded at once', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('The code did not arrive'))
    .mockResolvedValue({ default: () => <Text>Calendar</Text> });
  const Calendar = onDemand(load);
  const show = () =>
    render(
      <ErrorBoundary fallback={<Text>Failed</Text>}>
        <Calendar />
      </ErrorBoundary>,
    );
  const logged = jest.spyOn(console, 'error').mockImplementation();
  show();
  await screen.findByText('Failed');
  logged.mockRestore();

  show();
  await screen.findByText('Calendar');
  expect(show().queryByText('Calendar')).not.toBeNull();
  expect(load).toHaveBeenCalledTimes(2);
});
