import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import notes from './en/notes.json';
import search from './en/search.json';

const ENGLISH = { ...common, ...notes, ...search };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: ENGLISH } },
  initAsync: false,
  // React already shows every string as text.
  interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
