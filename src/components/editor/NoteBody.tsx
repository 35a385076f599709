import { pickBy } from 'es-toolkit/object';
import { isString } from 'es-toolkit/predicate';
import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';
import type { PageLook } from '../../document/bridge/writing';
import { useEditorState, useNotebook } from '../../store/notebook';
import { MEDIA_GROUNDS } from '../../theme/mediaColours';
import { MediaLayer } from '../media/MediaLayer';

const PageHost = lazy(() => import('./PageHost'));

function BootSpinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShown = useEditorState((state) => state.isShown);
  return (
    isShown && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** The editor page, dressed in the app's theme. */
export function NoteBody(): ReactNode {
  const { t } = useTranslation();
  const { page } = useNotebook().editor;
  const { isReady, mounts } = useStore(page.state);
  const { colors, dark } = useTheme();
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    const look: PageLook = {
      properties: {
        ...(pickBy(colors, isString) as Record<string, string>),
        ...MEDIA_GROUNDS,
        scheme: dark ? 'dark' : 'light',
        textSize: `${16 * fontScale}px`,
        placeholder: JSON.stringify(t('editor.placeholder')),
      },
      bodyLabel: t('editor.body'),
      checkboxLabel: t('editor.emptyCheckbox'),
    };
    const dress = (): void => page.tell('restyle', look);
    dress();
    return page.on('ready', dress);
  }, [page, colors, dark, fontScale, t]);

  return (
    <View style={styles.body}>
      <Suspense>
        <PageHost key={mounts} page={page} />
      </Suspense>
      <MediaLayer />
      {!isReady && <BootSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
