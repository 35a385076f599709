import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useNoteOpener } from '../../hooks/useEditing';
import { useFolders } from '../../hooks/useFolders';
import { useMatchCount, useMatches } from '../../hooks/useMatches';
import type { SearchHit, SearchRequest } from '../../search/request';
import { usePalette } from '../../theme/themes';
import { useAnnouncement } from '../access';
import { NotePreview } from '../notes/NotePreview';
import { PagedList } from '../PagedList';
import { NoResults } from './NoResults';
import { TrashLink } from './TrashLink';

/** Asked for only once a page of results is in, so that counting never delays one. */
function ResultCount({ answered }: { answered: SearchRequest }): ReactNode {
  const { t } = useTranslation();
  const color = usePalette().onSurfaceVariant;
  const count = useMatchCount(answered);
  const text = count === undefined ? undefined : t('search.count', { count });
  useAnnouncement(text);
  return (
    <Text
      testID="result-count"
      role="status"
      aria-live="polite"
      variant="labelMedium"
      style={[styles.count, { color }, count === 0 && styles.onlySpoken]}
    >
      {text ?? ' '}
    </Text>
  );
}

interface SearchResultsProps {
  request: SearchRequest;
  onClearFilters: () => void;
  onShowTrash: (matching: SearchRequest) => void;
}

export function SearchResults({ request, ...ways }: SearchResultsProps): ReactNode {
  const matches = useMatches(request);
  const folders = useFolders();
  const openNote = useNoteOpener();
  const { answered, isComplete } = matches;
  const { onShowTrash } = ways;

  const openAtMatch = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      openNote(id, answered?.text);
    },
    [openNote, answered],
  );
  const renderHit = useCallback<ListRenderItem<SearchHit>>(
    ({ item }) => (
      <NotePreview {...item} folder={folders?.find(({ id }) => id === item.folderId)} onOpen={openAtMatch} />
    ),
    [folders, openAtMatch],
  );
  const trashLink = useMemo(
    () => (answered && isComplete ? <TrashLink request={answered} onShowTrash={onShowTrash} /> : undefined),
    [answered, isComplete, onShowTrash],
  );

  return (
    <>
      {answered && <ResultCount answered={answered} />}
      <PagedList
        pages={matches}
        subject={JSON.stringify(answered)}
        renderItem={renderHit}
        footer={trashLink}
        whenEmpty={answered && <NoResults request={answered} {...ways} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginHorizontal: 16, marginVertical: 2 },
  // "No results" stands right under it.
  onlySpoken: { opacity: 0 },
});
