import { mapValues } from 'es-toolkit/object';
import { i18n } from '../../i18n';
import type { ListName } from '../../services/backup/entities';
import type { RestoreOffer } from '../../services/backup/restore';

const SHOWN_LISTS = [
  'notes',
  'attachments',
  'folders',
  'categories',
  'reminders',
  'todoLists',
  'todoItems',
  'goals',
] as const;

function countsLabel(counts: Partial<Record<ListName, number>>): string {
  const lists = SHOWN_LISTS.filter((list) => counts[list]);
  const labels = lists.map((list) => i18n.t(`backup.counts.${list}`, { count: counts[list] }));
  // A line never breaks between a number and its word.
  return labels.map((label) => label.replace(' ', '\u00a0')).join(', ');
}

/** "3 notes, 1 folder". */
export function contentsLabel(counts: Record<ListName, number>): string {
  return countsLabel(counts) || i18n.t('backup.counts.notes', { count: 0 });
}

/** What Replace would destroy, in sentences. Empty when that is no note, to-do or goal. */
export function replaceCost({ losses }: RestoreOffer): string {
  const removed = countsLabel(mapValues(losses, (loss) => loss.removed));
  const reverted = countsLabel(mapValues(losses, (loss) => loss.reverted));
  return [
    removed && i18n.t('restoring.removes', { items: removed }),
    reverted && i18n.t('restoring.reverts', { items: reverted }),
  ]
    .filter(Boolean)
    .join(' ');
}
