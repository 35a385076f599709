import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './en/common.json';
import media from './en/media.json';
import notes from './en/notes.json';
import planning from './en/planning.json';
import search from './en/search.json';
import settings from './en/settings.json';
import tools from './en/tools.json';

const ENGLISH = {
  ...common,
  ...notes,
  ...search,
  ...media,
  ...planning,
  ...settings,
  ...tools,
  refusals: {
    ...common.refusals,
    ...media.refusals,
    ...planning.refusals,
    ...settings.refusals,
    ...tools.refusals,
  },
};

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
