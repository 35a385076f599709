import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { leaveEditor, usePageEvent } from '../../hooks/useEditing';
import type { Draft } from '../../services/editor/draft';
import { useEditorState, useNotebook } from '../../store/notebook';
import type { IconName } from '../../theme/ThemeRoot';
import { InsertMenu } from '../media/InsertMenu';
import { RoundButton } from '../RoundButton';
import { TitleBar } from '../ScreenFrame';
import { MoreMenu, type EditorMenuProps } from './MoreMenu';

function HistoryButtons(): ReactNode {
  const { t } = useTranslation();
  const { page } = useNotebook().editor;
  const toolbar = usePageEvent('toolbar');
  return (
    <>
      <RoundButton
        icon="undo"
        label={t('common.undo')}
        disabled={!toolbar?.canUndo}
        onPress={() => page.tell('undo')}
      />
      <RoundButton
        icon="redo"
        label={t('editor.redo')}
        disabled={!toolbar?.canRedo}
        onPress={() => page.tell('redo')}
      />
    </>
  );
}

interface MenuOpenerProps {
  icon: IconName;
  label: string;
  Menu: ComponentType<EditorMenuProps>;
}

/** The menu is mounted from its first use until the note is left, so it adds nothing to opening a note. */
function MenuOpener({ icon, label, Menu }: MenuOpenerProps): ReactNode {
  const { editor } = useNotebook();
  const [usedIn, setUsedIn] = useState<Draft | null>(null);
  const [isOpen, setOpen] = useState(false);
  const draft = useEditorState((state) => (state.draft === usedIn ? usedIn : null));
  const open = (): void => {
    void KeyboardController.dismiss();
    // Dropping the focus ends a word that the keyboard is still composing.
    editor.page.tell('settle', { dropsFocus: true });
    setUsedIn(editor.draft);
    setOpen(true);
  };
  return (
    <>
      <RoundButton icon={icon} label={label} onPress={open} />
      {draft && <Menu draft={draft} isOpen={isOpen} onClose={() => setOpen(false)} />}
    </>
  );
}

export function EditorHeader(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useNotebook();
  const isReadOnly = useEditorState((state) => state.access === 'readOnly');
  return (
    <TitleBar onBack={() => leaveEditor(editor)}>
      <HistoryButtons />
      {!isReadOnly && <MenuOpener icon="plus-box-outline" label={t('media.insert')} Menu={InsertMenu} />}
      <MenuOpener icon="dots-vertical" label={t('editor.more')} Menu={MoreMenu} />
    </TitleBar>
  );
}
