import { getLocales } from 'expo-localization';

/** The phone's locale, asking for the calendar and digits of the app's own grid. An iPhone keeps its own digits. */
export function displayLocale(): string {
  return `${getLocales()[0].languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
}
