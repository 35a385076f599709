import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n';
import { showFailure, showNotice } from './notices';

/** Puts text on the clipboard and says so. */
export function copyText(text: string): void {
  setStringAsync(text).then(() => showNotice(i18n.t('common.copied')), showFailure);
}
