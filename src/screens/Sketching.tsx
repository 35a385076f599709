import { useMemo, useReducer, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BrushBar } from '../components/drawing/BrushBar';
import { InkSheet } from '../components/drawing/InkSheet';
import { EmptyNotice } from '../components/EmptyNotice';
import { RoundButton } from '../components/RoundButton';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { WordButton } from '../components/WordButton';
import { useGuardedExit } from '../hooks/useCaptureScreens';
import { useLastStep } from '../hooks/useLastStep';
import { useInk, useSavedDrawing, useSketchSaving, type SketchJob } from '../hooks/useSketch';
import { explainFailure } from '../i18n/failures';
import {
  hasInk,
  historyAfter,
  NO_HISTORY,
  SHEETS,
  STROKE_WIDTHS,
  strokesAfter,
  type Brush,
} from '../model/sketch';
import type { OuterRoutes, OuterScreen } from '../navigation/routes';
import { askToDiscard } from '../store/questions';
import { INKS } from '../theme/mediaColours';
import { usePalette } from '../theme/themes';

const BLACK_PEN: Brush = { tool: 'pen', colour: INKS.black, width: STROKE_WIDTHS.medium };

function Board(job: SketchJob): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [opened] = useState(job.saved?.sketch ?? { ...SHEETS[job.kind], strokes: [] });
  const [history, act] = useReducer(historyAfter, NO_HISTORY);
  const [brush, setBrush] = useState(BLACK_PEN);
  const sketch = useMemo(
    () => ({ ...opened, strokes: strokesAfter(opened.strokes, history) }),
    [opened, history],
  );
  const ink = useInk(sketch);
  const isWorthSaving = job.saved ? history.done > 0 : hasInk(sketch.strokes);

  const back = async (): Promise<void> => {
    if (!saving.isPending && (!isWorthSaving || (await askToDiscard(t('drawing.discardHint'))))) leave();
  };
  const leave = useGuardedExit(back, () => isWorthSaving);
  const saving = useSketchSaving(job, leave);
  const finishWith = useLastStep();

  const isDrawing = job.kind === 'drawing';
  const clear = {
    label: t('drawing.clear'),
    disabled: sketch.strokes.length === 0,
    onPress: () => act('clear'),
  };
  const sheet = <InkSheet ink={ink} brush={brush} onStroke={act} />;
  return (
    <ScreenFrame ground="surface">
      <TitleBar title={t(`media.kinds.${job.kind}`)} onBack={back}>
        {isDrawing && (
          <>
            <RoundButton
              icon="undo"
              label={t('common.undo')}
              disabled={history.done === 0}
              onPress={() => act('undo')}
            />
            <RoundButton
              icon="redo"
              label={t('editor.redo')}
              disabled={history.done === history.steps.length}
              onPress={() => act('redo')}
            />
          </>
        )}
        <WordButton
          label={t(isDrawing ? 'common.save' : 'common.done')}
          disabled={!isWorthSaving || saving.isPending || saving.isSuccess}
          onPress={() => finishWith(() => saving.mutateAsync([sketch, ink]))}
        />
      </TitleBar>
      <View style={[styles.desk, { backgroundColor: palette.background }]}>
        {isDrawing ? (
          sheet
        ) : (
          <>
            <Text variant="bodyMedium" style={[styles.centred, { color: palette.onSurfaceVariant }]}>
              {t('drawing.signHere')}
            </Text>
            <View style={styles.pad}>{sheet}</View>
            <WordButton {...clear} style={styles.centred} />
          </>
        )}
      </View>
      {isDrawing && (
        <BrushBar brush={brush} onChange={setBrush}>
          <RoundButton {...clear} icon="trash-can-outline" />
        </BrushBar>
      )}
    </ScreenFrame>
  );
}

/** The drawing board, and the signature pad, which is the same board with one black pen. */
export default function Sketching({
  route,
  navigation,
}: OuterScreen<'DrawingBoard' | 'SignaturePad'>): ReactNode {
  const { t } = useTranslation();
  const destination: OuterRoutes['DrawingBoard'] = route.params;
  const { data: saved, error } = useSavedDrawing(destination.attachmentId);
  if (saved || !destination.attachmentId) {
    return (
      <Board
        kind={route.name === 'SignaturePad' ? 'signature' : 'drawing'}
        destination={destination}
        saved={saved}
      />
    );
  }
  return (
    <ScreenFrame ground="surface">
      <TitleBar title={t('media.kinds.drawing')} onBack={navigation.goBack} />
      {error && <EmptyNotice icon="draw" title={t('common.loadFailed')} hint={explainFailure(error)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, justifyContent: 'center' },
  pad: { flexShrink: 1, width: '100%', aspectRatio: 1.8 },
  centred: { alignSelf: 'center' },
});
