import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedItem } from '../../db/todoItemTable';
import { useItemSaving } from '../../hooks/useTodos';
import { explainFailure } from '../../i18n/failures';
import { dueDay, dueInstant } from '../../model/todos';
import { DateField } from '../DateField';
import { FormField } from '../FormField';
import { FormSheet } from '../FormSheet';

export function ItemForm({ item, onClose }: { item: ListedItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saving = useItemSaving();
  const [text, setText] = useState(item.text);
  const [day, setDay] = useState(dueDay(item));
  const save = (): void =>
    saving.mutate({ id: item.id, text, dueAt: dueInstant(day, item.dueAt) }, { onSuccess: () => onClose() });
  return (
    <FormSheet
      title={t('todos.editItem')}
      isEdited={text !== item.text || day !== dueDay(item)}
      isSaving={saving.isPending}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        label={t('todos.item')}
        defaultValue={item.text}
        onChangeText={setText}
        multiline
        numberOfLines={3}
        textAlignVertical="top"
        error={saving.error && saving.variables?.text === text ? explainFailure(saving.error) : undefined}
      />
      <DateField
        mode="date"
        label={t('todos.dueDate')}
        initialValue={dueDay(item)}
        isOptional
        onChange={setDay}
      />
    </FormSheet>
  );
}
