import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { paragraphOf } from '../../document/nodes';
import { requestTranslation } from '../../services/text/requests';
import { edited, replaceKeepingCopy } from '../../services/text/results';
import { TARGET_LANGUAGES, type TargetLanguage } from '../../services/text/TextService';
import { useNotebook } from '../../store/notebook';
import { showNotice } from '../../store/notices';
import { ChoiceField } from '../ChoiceField';
import { ServiceSheet, type SourceSheetProps } from './ServiceSheet';

/** The last choice stays selected for as long as the app runs. */
const useTarget = create<TargetLanguage>(() => (getLocales()[0].languageCode === 'en' ? 'es' : 'en'));

export default function TranslateSheet({ source, onClose }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { db, editor } = useNotebook();
  const target = useTarget();
  const request = useMutation({ mutationFn: () => requestTranslation(source.text, target) });

  const chooseTarget = (language: TargetLanguage): void => {
    useTarget.setState(language);
    request.reset();
  };
  const replace = async (lines: string[]): Promise<void> => {
    await replaceKeepingCopy(db, editor, source, lines.join('\n'));
    showNotice(t('textService.replaced'));
  };
  const insertBelow = (lines: string[]): Promise<void> =>
    edited(editor.page.call('insertBelow', { position: source.span[1], blocks: lines.map(paragraphOf) }));

  return (
    <ServiceSheet
      title={t('translate.title')}
      source={source}
      request={request}
      resultLabel={t('translate.result')}
      uses={[
        { label: t('translate.replace'), apply: replace },
        { label: t('translate.insertBelow'), apply: insertBelow },
      ]}
      onClose={onClose}
    >
      <ChoiceField
        label={t('translate.target')}
        choices={TARGET_LANGUAGES.map((value) => ({ value, label: t(`translate.languages.${value}`) }))}
        chosen={target}
        onChoose={chooseTarget}
      />
    </ServiceSheet>
  );
}
