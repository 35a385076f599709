import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { Pages } from '../hooks/usePages';
import { explainFailure } from '../i18n/failures';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { EmptyNotice } from './EmptyNotice';
import { WordButton } from './WordButton';

// Otherwise a note that moves to the top lands above the visible part.
const FOLLOW_NO_ROW = { disabled: true };

/** Each key of a search renders every drawn row. */
const DRAWN_BEYOND_VIEW = 200;

const idOf = ({ id }: { id: string }): string => id;

interface PagedListProps<Item> {
  pages: Pages<Item>;
  renderItem: ListRenderItem<Item>;
  whenEmpty: ReactNode;
  /** Shown under the last row. */
  footer?: ReactElement;
  /** The list goes back to its top when this changes. */
  subject?: unknown;
}

export function LoadFailure({ failure, onRetry }: { failure: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyNotice icon="alert-circle-outline" title={t('common.loadFailed')} hint={explainFailure(failure)}>
      <WordButton mode="contained" label={t('common.retry')} onPress={onRetry} />
    </EmptyNotice>
  );
}

/** A virtualized list that reads its next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  whenEmpty,
  footer,
  subject,
}: PagedListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  if (pages.failure) return <LoadFailure failure={pages.failure} onRetry={pages.retry} />;
  if (!pages.items) return null;
  if (pages.items.length === 0) return whenEmpty;
  return (
    <FlashList
      ref={list}
      data={pages.items}
      renderItem={renderItem}
      ListFooterComponent={footer}
      keyExtractor={idOf}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      drawDistance={DRAWN_BEYOND_VIEW}
      maintainVisibleContentPosition={FOLLOW_NO_ROW}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 3, paddingBottom: ADD_BUTTON_CLEARANCE } });
