import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { SourceText } from '../../document/bridge/textTools';
import { useLastStep } from '../../hooks/useLastStep';
import { explainFailure } from '../../i18n/failures';
import { LIMITS } from '../../model/limits';
import { copyText } from '../../store/clipboard';
import { usePalette } from '../../theme/themes';
import { useAnnouncement } from '../access';
import { BottomSheet } from '../BottomSheet';
import { StatusStrip } from '../StatusStrip';
import { ignoreSecondTap } from '../TapShield';
import { WordButton } from '../WordButton';

const BULLET = '•';

export interface SourceSheetProps {
  source: SourceText;
  onClose: () => void;
}

interface ResultUse {
  label: string;
  apply: (lines: string[]) => Promise<void>;
}

interface ServiceSheetProps extends SourceSheetProps {
  /** Also the label of the button that sends the request. */
  title: string;
  request: UseMutationResult<string[], Error, void>;
  resultLabel: string;
  /** Whether the result is shown and copied as bullet points. */
  isList?: boolean;
  /** Shown after Copy. The last is the main one. */
  uses: ResultUse[];
  /** The request's options. */
  children: ReactNode;
}

function Passage({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.passage}>
      <Text variant="labelLarge" style={{ color: palette.onSurfaceVariant }}>
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: palette.surfaceVariant }]}>{children}</View>
    </View>
  );
}

/** What Translate and Summarize share. An answer only ever fills the sheet: the note changes when a button says so. */
export function ServiceSheet({
  title,
  source,
  request,
  resultLabel,
  isList,
  uses,
  onClose,
  children,
}: ServiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: lines, error, isPending } = request;
  const finishWith = useLastStep();
  useAnnouncement(lines && resultLabel);

  const ask = (): void => {
    ignoreSecondTap();
    request.mutate();
  };
  const bulleted = (line: string): string => (isList ? `${BULLET} ${line}` : line);
  const buttons = lines ? (
    <>
      <WordButton label={t('common.copy')} onPress={() => copyText(lines.map(bulleted).join('\n'))} />
      {uses.map((use) => (
        <WordButton
          key={use.label}
          mode={use === uses.at(-1) ? 'contained' : 'text'}
          label={use.label}
          onPress={() => finishWith(() => use.apply(lines).then(onClose))}
        />
      ))}
    </>
  ) : (
    <>
      <WordButton label={t('common.cancel')} onPress={onClose} />
      <WordButton mode="contained" label={title} loading={isPending} disabled={isPending} onPress={ask} />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} buttons={buttons}>
      <View style={styles.strips}>
        {error && <StatusStrip tone="error" title={explainFailure(error)} />}
        {source.isTrimmed && (
          <StatusStrip
            tone="warning"
            title={t('textService.trimmed', { limit: LIMITS.textServiceCharacters })}
            hint={t('textService.trimmedHint')}
          />
        )}
      </View>
      <Passage label={t(source.isSelection ? 'textService.selection' : 'textService.wholeNote')}>
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.source}>
          <Text variant="bodyMedium" style={styles.prose}>
            {source.text}
          </Text>
        </ScrollView>
      </Passage>
      {children}
      <View aria-live="polite">
        {lines && (
          <Passage label={resultLabel}>
            {(isList ? lines : [lines.join('\n')]).map((text, index) => (
              <View key={index} style={styles.point}>
                {isList && <Text variant="bodyMedium">{BULLET}</Text>}
                <Text variant="bodyMedium" style={[styles.prose, styles.words]}>
                  {text}
                </Text>
              </View>
            ))}
          </Passage>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  strips: { marginBottom: 2, borderRadius: 8, overflow: 'hidden' },
  passage: { gap: 4, marginVertical: 6 },
  box: { gap: 4, padding: 12, borderRadius: 8 },
  // Half a line shows that there is more.
  source: { maxHeight: 92 },
  point: { flexDirection: 'row', gap: 8 },
  prose: { textAlign: 'auto' },
  words: { flex: 1 },
});
