import type { CreationMark } from './contract';

export const creationMark: CreationMark = {
  isSet: (name) => localStorage.getItem(`${name}.created`) !== null,
  set: (name) => localStorage.setItem(`${name}.created`, 'yes'),
};
