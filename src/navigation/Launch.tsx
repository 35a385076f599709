import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { NoticeBar } from '../components/NoticeBar';
import { Underlay } from '../components/Overlay';
import { LoadFailure } from '../components/PagedList';
import { QuestionDialog } from '../components/QuestionDialog';
import { ScreenFrame } from '../components/ScreenFrame';
import { TapShield } from '../components/TapShield';
import { useLaunch } from '../hooks/useLaunch';
import { usePreferences } from '../hooks/usePreferences';
import type { Settings } from '../model/settings';
import { LaunchFailure } from '../screens/LaunchFailure';
import { NotebookContext } from '../store/notebook';
import { ThemeRoot } from '../theme/ThemeRoot';
import { FONT_FILES } from '../theme/typography';
import { OuterStack } from './OuterStack';

void preventAutoHideAsync();

function Stage({ theme, children }: { theme: Settings['theme']; children: ReactNode }): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <TapShield>
      <ThemeRoot choice={theme}>
        {children}
        <QuestionDialog />
        <NoticeBar />
      </ThemeRoot>
    </TapShield>
  );
}

/** The open note outlives the screens, so it is still saved, and is there again after Retry. */
function ScreenFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Stage theme={usePreferences().theme}>
      <ScreenFrame>
        <LoadFailure failure={error} onRetry={resetErrorBoundary} />
      </ScreenFrame>
    </Stage>
  );
}

function OpenNotebook(): ReactNode {
  return (
    <Stage theme={usePreferences().theme}>
      <OuterStack />
    </Stage>
  );
}

/** Holds the splash screen while the fonts load and the database opens, side by side. */
export function Launch(): ReactNode {
  const [hasFonts, fontFailure] = useFonts(FONT_FILES);
  const { data: notebook, error, mutate: retry } = useLaunch();
  if (!hasFonts && !fontFailure) return null;
  if (error) {
    return (
      <Stage theme="system">
        <Underlay>
          <LaunchFailure failure={error} onRetry={retry} />
        </Underlay>
      </Stage>
    );
  }
  // Sheets render at the root of the theme, so the notebook is provided above it.
  return (
    notebook && (
      <NotebookContext value={notebook}>
        <ErrorBoundary FallbackComponent={ScreenFailure}>
          <OpenNotebook />
        </ErrorBoundary>
      </NotebookContext>
    )
  );
}
