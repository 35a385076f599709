import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/EmptyNotice';
import { TrashedPreview } from '../components/notes/TrashedPreview';
import { PagedList } from '../components/PagedList';
import { ChipStrip, PillChip } from '../components/PillChip';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { WordButton } from '../components/WordButton';
import { usePreferences } from '../hooks/usePreferences';
import { useDestroying, useTrash } from '../hooks/useTrash';
import type { InnerScreen } from '../navigation/routes';

export function Trash({ navigation, route }: InnerScreen<'Trash'>): ReactNode {
  const { t } = useTranslation();
  const matching = route.params?.matching;
  const trash = useTrash(matching);
  const { trashDays } = usePreferences();
  const destroying = useDestroying();
  const showAll = (): void => navigation.setParams({ matching: undefined });
  return (
    <ScreenFrame>
      <TitleBar title={t('trash.title')} onBack={navigation.goBack}>
        {!matching && trash.items?.[0] && (
          <WordButton
            isDestructive
            label={t('trash.emptyTrash')}
            onPress={() => destroying.mutate(undefined)}
          />
        )}
      </TitleBar>
      {matching && (
        <ChipStrip>
          <PillChip
            isOn
            icon="magnify"
            label={t('trash.matchesOnly')}
            onPress={showAll}
            removal={{ label: t('trash.showAll'), onPress: showAll }}
          />
        </ChipStrip>
      )}
      <PagedList
        pages={trash}
        renderItem={({ item }) => <TrashedPreview item={item} trashDays={trashDays} />}
        whenEmpty={
          matching ? (
            <EmptyNotice
              icon="trash-can-outline"
              title={t('trash.noMatches')}
              hint={t('trash.noMatchesHint')}
            />
          ) : (
            <EmptyNotice
              icon="trash-can-outline"
              title={t('trash.empty')}
              hint={t('trash.emptyHint', { days: trashDays })}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
