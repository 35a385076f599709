import { File, Paths } from 'expo-file-system';
import type { CreationMark } from './contract';

const markFile = (): File => new File(Paths.document, 'notebook.created');

export const creationMark: CreationMark = {
  isSet: () => markFile().exists,
  set: () => markFile().create(),
};
