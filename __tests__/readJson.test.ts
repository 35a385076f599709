import { readJson } from '../src/services/backup/readJson';

it('does not blame the file for a failure of the code that takes its values', async () => {
  const failure = new TypeError('undefined is not a function');
  const reading = readJson(
    (sink) => sink(new TextEncoder().encode('[1, 2]')),
    '$.*',
    () => {
      throw failure;
    },
  );
  await expect(reading).rejects.toBe(failure);
});
