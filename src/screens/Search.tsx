import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/EmptyNotice';
import { ScreenFrame } from '../components/ScreenFrame';
import { FilterChips } from '../components/search/FilterChips';
import { IndexingStrip } from '../components/search/IndexingStrip';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { useCategories } from '../hooks/useCategories';
import { isSearchable } from '../hooks/useMatches';
import type { InnerScreen } from '../navigation/routes';
import type { SearchFilters, SearchRequest } from '../search/request';
import { withoutFilter } from '../services/missedMatches';

export function Search({ navigation }: InnerScreen<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [chosen, setFilters] = useState<SearchFilters>({});
  const categories = useCategories();
  // A category can be deleted from a result's own tags.
  const isCategoryGone = chosen.categoryId && categories?.every(({ id }) => id !== chosen.categoryId);
  const filters = isCategoryGone ? withoutFilter(chosen, 'category') : chosen;
  const request = { ...filters, text };
  const showTrash = useCallback(
    (matching: SearchRequest) => navigation.navigate('Trash', { matching }),
    [navigation],
  );
  return (
    <ScreenFrame>
      <SearchField hasText={text !== ''} onChangeText={setText} onBack={navigation.goBack} />
      <FilterChips filters={filters} onChange={setFilters} />
      <IndexingStrip />
      {isSearchable(request) ? (
        <SearchResults request={request} onClearFilters={() => setFilters({})} onShowTrash={showTrash} />
      ) : (
        <EmptyNotice isCompact icon="text-search" title={t('search.start')} hint={t('search.startHint')} />
      )}
    </ScreenFrame>
  );
}
