import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { noteAsText } from '../../document/plainText';
import { explainFailure } from '../../i18n/failures';
import { copyText } from '../../store/clipboard';
import { useEditorState, useNotebook } from '../../store/notebook';
import { showFailure } from '../../store/notices';
import { StatusStrip } from '../StatusStrip';
import { WordButton } from '../WordButton';

/** Says when the note on screen is not being saved, and why. */
export function SaveStatus(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const failure = useEditorState((state) => state.saveFailure);
  const isReadOnly = useEditorState(({ access }) => access === 'readOnly');
  if (isReadOnly)
    return <StatusStrip tone="warning" title={t('editor.readOnly')} hint={t('editor.readOnlyHint')} />;
  if (!failure) return null;
  return (
    <StatusStrip tone="error" title={t('editor.notSaved')} hint={explainFailure(failure)}>
      <WordButton
        isDestructive
        label={t('common.retry')}
        onPress={() => editor.saveNow().catch(showFailure)}
      />
      <WordButton
        isDestructive
        label={t('common.copy')}
        onPress={() => editor.draft && copyText(noteAsText(editor.draft.content))}
      />
    </StatusStrip>
  );
}
