import type { Settings } from '../../model/settings';

/** Gives the app's theme to what the system draws inside it, such as date pickers and iOS's keyboard. */
export type ThemeSystemParts = (choice: Settings['theme']) => void;
