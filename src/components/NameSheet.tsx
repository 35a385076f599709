import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../i18n/failures';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

interface NameSheetProps {
  title: string;
  initialName?: string;
  fieldLabel?: string;
  takesFocus?: boolean;
  /** The sheet closes when this resolves, and shows the reason at the field when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** More fields, under the name. */
  children?: ReactNode;
}

/** Asks for one line of text. */
export function NameSheet({
  title,
  initialName = '',
  fieldLabel,
  takesFocus = true,
  onSave,
  onClose,
  children,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const saving = useMutation({ mutationFn: onSave, onSuccess: () => onClose() });
  const save = (): void => void (saving.isPending || saving.mutate(name));
  return (
    <FormSheet
      title={title}
      isEdited={name !== initialName}
      isSaving={saving.isPending}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        label={fieldLabel ?? t('common.name')}
        defaultValue={initialName}
        onChangeText={setName}
        onSubmitEditing={save}
        autoFocus={takesFocus}
        returnKeyType="done"
        error={saving.error && saving.variables === name ? explainFailure(saving.error) : undefined}
      />
      {children}
    </FormSheet>
  );
}
