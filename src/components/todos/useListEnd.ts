import { useImperativeHandle, useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { i18n } from '../../i18n';
import { showNotice } from '../../store/notices';

/** A list this short is laid out whole as it opens. */
const SHORT_LIST = 40;

/** How long the list keeps to its end, while a new row is laid out. */
const FOLLOW_MS = 1000;

export interface ListEnd {
  showNewItem(): void;
}

type EndProps<Item> = Pick<FlatListProps<Item>, 'onEndReached' | 'onContentSizeChange'> & {
  ref: Ref<FlatList<Item>>;
};

/**
 * Props that let a list scroll to an added item.
 * It cannot jump over rows that it never measured, and then says where the item went.
 */
export function useListEnd<Item>(handle: Ref<ListEnd>, length: number): EndProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const end = useRef({ isMeasured: length <= SHORT_LIST, offset: 0, followedUntil: 0 }).current;
  const follow = (): void => {
    if (Date.now() < end.followedUntil) ref.current?.scrollToOffset({ offset: end.offset, animated: false });
  };
  useImperativeHandle(handle, () => ({
    showNewItem() {
      if (!end.isMeasured) return showNotice(i18n.t('todos.addedAtEnd'));
      end.followedUntil = Date.now() + FOLLOW_MS;
      follow();
    },
  }));
  return {
    ref,
    onEndReached: () => (end.isMeasured = true),
    onContentSizeChange(_width, height) {
      end.offset = height;
      follow();
    },
  };
}
