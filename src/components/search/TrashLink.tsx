import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTrashedMatchCount } from '../../hooks/useMatches';
import type { SearchRequest } from '../../search/request';
import { WordButton } from '../WordButton';

export interface TrashLinkProps {
  request: SearchRequest;
  onShowTrash: (matching: SearchRequest) => void;
}

/** Leads to the notes in Trash that a search matches, if there are any. */
export function TrashLink({ request, onShowTrash }: TrashLinkProps): ReactNode {
  const { t } = useTranslation();
  const count = useTrashedMatchCount(request);
  if (!count) return null;
  return (
    <WordButton
      icon="trash-can-outline"
      label={t('search.inTrash', { count })}
      onPress={() => onShowTrash(request)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });
