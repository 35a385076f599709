import { File, Paths } from 'expo-file-system';
import type { CreationMark } from './contract';

const markFile = (name: string): File => new File(Paths.document, `${name}.created`);

export const creationMark: CreationMark = {
  isSet: (name) => markFile(name).exists,
  set: (name) => markFile(name).create(),
};
