import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recoveryTask } from '../../hooks/useBackups';
import { useTransfer } from '../../hooks/useTransfer';
import { WordButton } from '../WordButton';
import { TransferSheet } from './TransferSheet';

/** Restore from file, on the retry screen. */
export default function RecoveryButton({ onRestored }: { onRestored: () => void }): ReactNode {
  const { t } = useTranslation();
  const recovery = useTransfer();
  return (
    <>
      <WordButton label={t('restoring.fromFile')} onPress={() => recovery.run(recoveryTask(onRestored))} />
      <TransferSheet {...recovery} purpose="recovery" />
    </>
  );
}
