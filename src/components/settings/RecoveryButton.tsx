import type { ReactNode } from 'react';
import { recoveryTask } from '../../hooks/useBackups';
import { useTransfer } from '../../hooks/useTransfer';
import { WordButton } from '../WordButton';
import { TransferSheet } from './TransferSheet';

interface RecoveryButtonProps {
  label: string;
  onRestored: () => void;
}

/** Restores a backup into a new database, for when the present one is of no use. */
export default function RecoveryButton({ label, onRestored }: RecoveryButtonProps): ReactNode {
  const recovery = useTransfer();
  return (
    <>
      <WordButton label={label} onPress={() => recovery.run(recoveryTask(onRestored))} />
      <TransferSheet {...recovery} purpose="recovery" />
    </>
  );
}
