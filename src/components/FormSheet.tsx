import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToDiscard } from '../store/questions';
import { BottomSheet } from './BottomSheet';
import { WordButton } from './WordButton';

interface FormSheetProps {
  title: string;
  /** Whether closing would lose something typed. Back and a tap outside then ask first. */
  isEdited: boolean;
  isSaving?: boolean;
  saveLabel?: string;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Fields over Cancel and Save. */
export function FormSheet({
  title,
  isEdited,
  isSaving,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const dismiss = async (): Promise<void> => {
    if (!isEdited || (await askToDiscard())) onClose();
  };
  const buttons = (
    <>
      <WordButton label={t('common.cancel')} onPress={onClose} />
      <WordButton
        mode="contained"
        label={saveLabel ?? t('common.save')}
        disabled={isSaving}
        onPress={onSave}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={dismiss} buttons={buttons}>
      {children}
    </BottomSheet>
  );
}
