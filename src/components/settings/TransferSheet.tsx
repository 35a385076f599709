import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { backupPlace } from '../../device/backupPlace';
import type { Transfer } from '../../hooks/useTransfer';
import { i18n } from '../../i18n';
import { momentLabel } from '../../i18n/dates';
import { explainFailure } from '../../i18n/failures';
import type { RestoreOffer } from '../../services/backup/restore';
import { showFailure } from '../../store/notices';
import { askUser } from '../../store/questions';
import { BottomSheet } from '../BottomSheet';
import { WordButton } from '../WordButton';
import { Explanation } from './SettingsCard';
import { OfferDetails, ProgressDetails, SavedDetails } from './TransferDetails';
import { replaceCost } from './wording';

interface TransferSheetProps extends Pick<Transfer, 'step' | 'dismiss'> {
  purpose: 'backup' | 'restore' | 'recovery';
  /** A button that offers another way after a failure. */
  wayOut?: ReactNode;
}

async function isReplaceAgreed(offer: RestoreOffer): Promise<boolean> {
  const cost = replaceCost(offer);
  if (!cost) return true;
  return askUser({
    title: i18n.t('restoring.replaceQuestion'),
    hint: i18n.t('restoring.replaceFinal', { cost }),
    action: i18n.t('restoring.replace'),
  });
}

/** One sheet that follows a backup or a restore from start to end. */
export function TransferSheet({ step, dismiss, purpose, wayOut }: TransferSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!step) return null;
  const words = purpose === 'backup' ? 'backup' : 'restoring';
  const sheet = (title: string, details: ReactNode, buttons: ReactNode): ReactNode => (
    // A stray tap must not throw minutes of work away.
    <BottomSheet title={title} buttons={buttons} onClose={() => step.kind !== 'working' && dismiss()}>
      {details}
    </BottomSheet>
  );

  switch (step.kind) {
    case 'working':
      return sheet(
        t(`${words}.working`),
        <ProgressDetails {...step.progress} />,
        <WordButton label={t('common.cancel')} disabled={!step.progress.canCancel} onPress={dismiss} />,
      );
    case 'choosing': {
      const { offer, answer } = step;
      const canMerge = purpose === 'restore';
      const replace = async (): Promise<unknown> => (await isReplaceAgreed(offer)) && answer('replace');
      return sheet(
        t('restoring.offer', { moment: momentLabel(offer.createdAt) }),
        <OfferDetails offer={offer} canMerge={canMerge} />,
        <>
          <WordButton label={t('common.cancel')} onPress={dismiss} />
          <WordButton
            label={t('restoring.replace')}
            isDestructive={canMerge}
            mode={canMerge ? 'text' : 'contained'}
            onPress={replace}
          />
          {canMerge && (
            <WordButton mode="contained" label={t('restoring.merge')} onPress={() => answer('merge')} />
          )}
        </>,
      );
    }
    case 'saved': {
      const { share } = backupPlace;
      return sheet(
        t('backup.saved'),
        <SavedDetails {...step.backup} />,
        <>
          {share && (
            <WordButton
              label={t('backup.share')}
              onPress={() => share(step.backup.address).catch(showFailure)}
            />
          )}
          <WordButton mode="contained" label={t('common.done')} onPress={dismiss} />
        </>,
      );
    }
    case 'failed':
      return sheet(
        t(`${words}.failed`),
        <>
          <Text role="alert" variant="bodyLarge">
            {explainFailure(step.failure)}
          </Text>
          <Explanation text={t(`${words}.untouched`)} />
        </>,
        <>
          {wayOut}
          <WordButton mode="contained" label={t('common.done')} onPress={dismiss} />
        </>,
      );
  }
}
