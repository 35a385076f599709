import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { outOfReach } from '../components/access';
import { EdgeSwipe } from '../components/editor/EdgeSwipe';
import { EditorHeader } from '../components/editor/EditorHeader';
import { FormatBar } from '../components/editor/FormatBar';
import { MatchBar } from '../components/editor/MatchBar';
import { NoteBody } from '../components/editor/NoteBody';
import { PerNote } from '../components/editor/PerNote';
import { SaveStatus } from '../components/editor/SaveStatus';
import { TitleField } from '../components/editor/TitleField';
import { SilenceBanner } from '../components/reminders/SilenceBanner';
import { ScreenFrame } from '../components/ScreenFrame';
import { VoiceToolBar } from '../components/textTools/VoiceToolBar';
import { useBackButton } from '../hooks/useBackButton';
import { leaveEditor, useEditorGuards } from '../hooks/useEditing';
import { useIsEditorShown, useNotebook } from '../store/notebook';

/** The pane is not a route, so it answers the system's ways of going back itself. */
function SystemBack(): ReactNode {
  const { editor } = useNotebook();
  const isShown = useIsEditorShown();
  const isOnTop = useIsFocused();
  const leave = (): void => void leaveEditor(editor);
  useBackButton(leave, isShown && isOnTop);
  return Platform.OS === 'ios' && <EdgeSwipe onSwipe={leave} />;
}

/** Out of reach while the pane is closed. The page is not, so that it can take the cursor before the pane is drawn. */
function Controls({ children }: { children: ReactNode }): ReactNode {
  return <View {...outOfReach(!useIsEditorShown())}>{children}</View>;
}

/** Mounted once and reused for every note. Each part follows only the state that it shows. */
export const Editor = memo(function Editor(): ReactNode {
  useEditorGuards();
  return (
    <ScreenFrame ground="surface">
      <AboveKeyboard>
        <Controls>
          <EditorHeader />
          <SaveStatus />
          <SilenceBanner isInEditor />
          <PerNote>
            <TitleField />
          </PerNote>
        </Controls>
        <NoteBody />
        <Controls>
          <MatchBar />
          <VoiceToolBar />
          <FormatBar />
        </Controls>
      </AboveKeyboard>
      <SystemBack />
    </ScreenFrame>
  );
});
