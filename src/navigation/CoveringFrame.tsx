import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyNotice } from '../components/EmptyNotice';
import { Underlay } from '../components/Overlay';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { explainFailure } from '../i18n/failures';
import { usePalette } from '../theme/themes';

/** Holds a screen that covers the workspace. If that fails to load, Back still leads to the open note. */
export function CoveringFrame({ onBack, children }: { onBack: () => void; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const color = usePalette().primary;
  const loading = (
    <ActivityIndicator aria-label={t('common.loading')} color={color} style={StyleSheet.absoluteFill} />
  );
  const explain = ({ error }: FallbackProps): ReactNode => (
    <ScreenFrame>
      <TitleBar onBack={onBack} />
      <EmptyNotice icon="alert-circle-outline" title={t('common.loadFailed')} hint={explainFailure(error)} />
    </ScreenFrame>
  );
  return (
    <Underlay>
      <ErrorBoundary fallbackRender={explain}>
        <Suspense fallback={loading}>{children}</Suspense>
      </ErrorBoundary>
    </Underlay>
  );
}
