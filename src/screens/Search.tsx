import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/EmptyNotice';
import { ScreenFrame } from '../components/ScreenFrame';
import { FilterChips } from '../components/search/FilterChips';
import { IndexingStrip } from '../components/search/IndexingStrip';
import { SearchField } from '../components/search/SearchField';
import { SearchResults } from '../components/search/SearchResults';
import { isSearchable } from '../hooks/useMatches';
import type { InnerScreen } from '../navigation/routes';
import type { SearchFilters } from '../search/request';

export function Search({ navigation }: InnerScreen<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const request = { ...filters, text };
  return (
    <ScreenFrame>
      <SearchField hasText={text !== ''} onChangeText={setText} onBack={navigation.goBack} />
      <FilterChips filters={filters} onChange={setFilters} />
      <IndexingStrip />
      {isSearchable(request) ? (
        <SearchResults
          request={request}
          onClearFilters={() => setFilters({})}
          onShowTrash={(matching) => navigation.navigate('Trash', { matching })}
        />
      ) : (
        <EmptyNotice isCompact icon="text-search" title={t('search.start')} hint={t('search.startHint')} />
      )}
    </ScreenFrame>
  );
}
