import type { CreationMark } from './contract';

const KEY = 'notebook.created';

export const creationMark: CreationMark = {
  isSet: () => localStorage.getItem(KEY) !== null,
  set: () => localStorage.setItem(KEY, 'yes'),
};
