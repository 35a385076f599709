import { getLocales } from 'expo-localization';

/** The phone's locale, with the calendar and digits of the app's own grid. They go in the tag, since iOS ignores the options. */
export function displayLocale(): string {
  return `${getLocales()[0].languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
}
