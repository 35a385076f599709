import { openSystemSettings } from '../device/systemSettings';
import { i18n } from '../i18n';
import { showFailure } from './notices';
import { askUser } from './questions';

/** What an "Open settings" button does. */
export function showSystemSettings(): void {
  openSystemSettings().catch(showFailure);
}

/** Passes on the answer to a permission request. A denial is explained, with a way to the system's settings. */
export async function isPermitted(
  what: 'camera' | 'microphone',
  request: Promise<boolean>,
): Promise<boolean> {
  if (await request) return true;
  void askUser({
    title: i18n.t(`permissions.${what}Denied`),
    hint: i18n.t(`permissions.${what}Hint`),
    action: i18n.t('permissions.openSettings'),
    isHarmless: true,
  }).then((isAgreed) => isAgreed && showSystemSettings());
  return false;
}
