import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNotebook } from '../../store/notebook';
import { StatusStrip } from '../StatusStrip';

/** Shows how far a rebuild of the search index has come. */
export function IndexingStrip(): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStore(useNotebook().finder.state);
  return (
    progress && (
      <StatusStrip
        tone="warning"
        title={t('search.indexing')}
        hint={t('search.indexingHint', { ...progress })}
      />
    )
  );
}
