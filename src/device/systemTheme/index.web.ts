import type { ThemeSystemParts } from './contract';

export const themeSystemParts: ThemeSystemParts = (choice) => {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
};
