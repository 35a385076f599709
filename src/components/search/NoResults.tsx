import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMissedMatches, useTrashedMatchCount } from '../../hooks/useMatches';
import { i18n } from '../../i18n';
import { hasSearchWords } from '../../search/query';
import type { SearchRequest } from '../../search/request';
import { activeFilters, type MissedMatches } from '../../services/missedMatches';
import { EmptyNotice } from '../EmptyNotice';
import { WordButton } from '../WordButton';
import { TrashLink, type TrashLinkProps } from './TrashLink';

function reasonFor(
  request: SearchRequest,
  { filteredOut: count, culprit }: MissedMatches,
  inTrash: number | undefined,
): string | undefined {
  if (culprit) return i18n.t('search.hiddenBy', { count, filter: i18n.t(`search.filters.${culprit}`) });
  if (count > 0) return i18n.t('search.hiddenByAll', { count });
  if (inTrash !== 0) return undefined;
  return i18n.t(hasSearchWords(request.text) ? 'search.noneHint' : 'search.nonePass');
}

interface NoResultsProps extends TrashLinkProps {
  onClearFilters: () => void;
}

/** Says why a search found nothing, and offers the way to what it missed. */
export function NoResults({ request, onClearFilters, onShowTrash }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const missed = useMissedMatches(request);
  const inTrash = useTrashedMatchCount(request);
  return (
    <EmptyNotice
      isCompact
      icon="magnify"
      title={t('search.none')}
      hint={missed && reasonFor(request, missed, inTrash)}
    >
      {activeFilters(request).length > 0 && (
        <WordButton mode="outlined" label={t('search.clearFilters')} onPress={onClearFilters} />
      )}
      <TrashLink request={request} onShowTrash={onShowTrash} />
    </EmptyNotice>
  );
}
