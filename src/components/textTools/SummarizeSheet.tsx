import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { docOf } from '../../document/nodes';
import { LIMITS } from '../../model/limits';
import { headlineOf } from '../../model/noteSummary';
import { clipped } from '../../model/text';
import { requestSummary } from '../../services/text/requests';
import { bulletListOf, edited, openFolderId } from '../../services/text/results';
import { SUMMARY_LENGTHS, type SummaryLength } from '../../services/text/TextService';
import { useEditorState, useNotebook } from '../../store/notebook';
import { PillChip } from '../PillChip';
import { ServiceSheet, type SourceSheetProps } from './ServiceSheet';

export default function SummarizeSheet({ source, onClose }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { db, editor } = useNotebook();
  const { shownTitle } = headlineOf(
    useEditorState((state) => state.title),
    source.text,
    [],
  );
  const [length, setLength] = useState<SummaryLength>(SUMMARY_LENGTHS[0]);
  const request = useMutation({ mutationFn: () => requestSummary(source.text, length) });

  const chooseLength = (points: SummaryLength): void => {
    setLength(points);
    request.reset();
  };
  const saveAsNote = async (points: string[]): Promise<void> =>
    editor.openNew({
      title: clipped(t('summarize.noteTitle', { title: shownTitle }), LIMITS.titleCharacters),
      body: docOf([bulletListOf(points)]),
      folderId: await openFolderId(db, editor),
    });
  const insertAtTop = (points: string[]): Promise<void> =>
    edited(editor.page.call('insertBelow', { position: 0, blocks: [bulletListOf(points)] }));

  return (
    <ServiceSheet
      title={t('summarize.title')}
      source={source}
      request={request}
      resultLabel={t('summarize.result')}
      isList
      uses={[
        { label: t('home.newNote'), apply: saveAsNote },
        { label: t('summarize.insertAtTop'), apply: insertAtTop },
      ]}
      onClose={onClose}
    >
      <View role="group" aria-label={t('summarize.length')} style={styles.lengths}>
        {SUMMARY_LENGTHS.map((points) => (
          <PillChip
            key={points}
            label={t('summarize.points', { points })}
            isOn={points === length}
            onPress={() => chooseLength(points)}
          />
        ))}
      </View>
    </ServiceSheet>
  );
}

const styles = StyleSheet.create({ lengths: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
