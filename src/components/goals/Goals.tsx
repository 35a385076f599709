import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiving, useGoalRemoval, useGoals } from '../../hooks/useGoals';
import type { Goal } from '../../model/entities';
import { AddButton } from '../AddButton';
import { EmptyNotice } from '../EmptyNotice';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import { PagedList } from '../PagedList';
import { GroupLabel } from '../Panel';
import { GoalCard } from './GoalCard';
import { GoalForm } from './GoalForm';
import { GoalHistory } from './GoalHistory';

interface OpenSheet {
  name: 'options' | 'form' | 'history';
  id?: string;
}

export function Goals(): ReactNode {
  const { t } = useTranslation();
  const goals = useGoals();
  const archiving = useArchiving();
  const removal = useGoalRemoval();
  const [sheet, setSheet] = useState<OpenSheet>();
  const chosen = goals.items?.find(({ id }) => id === sheet?.id);
  const firstArchived = goals.items?.find(({ state }) => state === 'archived');
  const close = (): void => setSheet(undefined);

  const optionsOf = ({ id, state }: Goal): MenuEntry[] => {
    const isArchived = state === 'archived';
    return [
      { icon: 'pencil-outline', label: t('todos.edit'), onPress: () => setSheet({ name: 'form', id }) },
      { icon: 'history', label: t('goals.history'), onPress: () => setSheet({ name: 'history', id }) },
      {
        icon: isArchived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline',
        label: t(isArchived ? 'goals.unarchive' : 'goals.archive'),
        onPress: () => archiving.mutate({ id, isArchived: !isArchived }),
      },
      {
        icon: 'trash-can-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => removal.mutate(id),
      },
    ];
  };

  return (
    <>
      <PagedList
        pages={goals}
        renderItem={({ item }) => (
          <>
            {item === firstArchived && <GroupLabel>{t('goals.states.archived')}</GroupLabel>}
            <GoalCard goal={item} onOpen={setSheet} />
          </>
        )}
        whenEmpty={<EmptyNotice icon="flag-outline" title={t('goals.empty')} hint={t('goals.emptyHint')} />}
      />
      <AddButton label={t('goals.new')} onPress={() => setSheet({ name: 'form' })} />
      {sheet?.name === 'form' && <GoalForm goal={chosen} onClose={close} />}
      {chosen && sheet?.name === 'options' && (
        <MenuSheet title={chosen.title} entries={optionsOf(chosen)} onClose={close} />
      )}
      {chosen && sheet?.name === 'history' && <GoalHistory goal={chosen} onClose={close} />}
    </>
  );
}
