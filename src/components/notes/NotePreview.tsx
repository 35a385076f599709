import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { i18n } from '../../i18n';
import { dayLabel, momentLabel } from '../../i18n/dates';
import type { AttachmentKind, Day, Folder, Instant } from '../../model/entities';
import type { Span } from '../../search/request';
import type { IconName } from '../../theme/ThemeRoot';
import { usePalette } from '../../theme/themes';
import { TYPE_SCALE } from '../../theme/typography';
import { Glyph } from '../Glyph';
import { MarkedText } from '../MarkedText';
import { Panel } from '../Panel';
import { SmallTag } from '../SmallTag';

export const MEDIA_ICONS: Record<AttachmentKind, IconName> = {
  image: 'image-outline',
  audio: 'microphone-outline',
  video: 'video-outline',
  drawing: 'draw',
  signature: 'signature-freehand',
};

interface NotePreviewProps {
  id: string;
  title: string;
  snippet: string;
  titleMarks?: Span[];
  snippetMarks?: Span[];
  mediaKinds: AttachmentKind[];
  folder?: Folder;
  day?: Day;
  remindAt?: Instant | null;
  onOpen: (id: string) => void;
  onHold?: (id: string) => void;
}

/** A note as a row of a list. */
export const NotePreview = memo(function NotePreview(note: NotePreviewProps): ReactNode {
  const { id, folder, day, remindAt, mediaKinds, onOpen, onHold } = note;
  const palette = usePalette();
  const isHeld = useRef(false);
  const holding = onHold && {
    onTouchStart: () => (isHeld.current = false),
    onLongPress: () => {
      isHeld.current = true;
      onHold(id);
    },
    // As the finger lifts, a browser would click whatever the hold has put under it.
    onTouchEnd: (lift: GestureResponderEvent) => isHeld.current && lift.preventDefault(),
    onAccessibilityAction: () => onHold(id),
    accessibilityActions: [{ name: 'longpress', label: i18n.t('note.actions') }],
  };
  return (
    <Panel testID="note-preview" onPress={() => onOpen(id)} {...holding}>
      <Text
        testID="note-preview-title"
        numberOfLines={1}
        style={[styles.title, { color: palette.onSurface }]}
      >
        <MarkedText text={note.title || i18n.t('note.untitled')} marks={note.titleMarks} />
      </Text>
      {note.snippet !== '' && (
        <Text numberOfLines={3} style={[styles.snippet, { color: palette.onSurfaceVariant }]}>
          <MarkedText text={note.snippet} marks={note.snippetMarks} />
        </Text>
      )}
      {Boolean(folder ?? day ?? remindAt ?? mediaKinds[0]) && (
        <View style={styles.details}>
          {folder && <SmallTag icon="circle" iconColor={folder.color} text={folder.name} />}
          {remindAt ? <SmallTag icon="bell-outline" text={momentLabel(remindAt)} /> : null}
          {day && <SmallTag text={dayLabel(day)} />}
          {mediaKinds.map((kind) => (
            <Glyph key={kind} name={MEDIA_ICONS[kind]} size={18} label={i18n.t(`note.media.${kind}`)} />
          ))}
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  title: { ...TYPE_SCALE.titleMedium },
  snippet: { ...TYPE_SCALE.bodyMedium, marginTop: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 8 },
});
