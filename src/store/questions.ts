import { create } from 'zustand';
import { i18n } from '../i18n';

interface Question {
  title: string;
  hint: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** For a step that destroys nothing, whose button is not red. */
  isHarmless?: boolean;
}

export const useQuestion = create<{ asked: (Question & { answer: (agreed: boolean) => void }) | null }>(
  () => ({
    asked: null,
  }),
);

/** Asks in a dialog, and resolves to whether the user chose to go ahead. */
export function askUser(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ asked: null });
      resolve(agreed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function askToDiscard(hint: string = i18n.t('common.discardHint')): Promise<boolean> {
  return askUser({ title: i18n.t('common.discardQuestion'), hint, action: i18n.t('common.discard') });
}
