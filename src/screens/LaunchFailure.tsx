import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/EmptyNotice';
import { ScreenFrame } from '../components/ScreenFrame';
import { WordButton } from '../components/WordButton';
import { explainFailure } from '../i18n/failures';
import { Refusal } from '../model/refusal';

const RecoveryButton = lazy(() => import('../components/settings/RecoveryButton'));

/** The retry screen, for a database that will not open. */
export function LaunchFailure({ failure, onRetry }: { failure: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isInUse = failure instanceof Refusal && failure.reason === 'databaseInOtherTab';
  return (
    <ScreenFrame>
      <EmptyNotice
        icon="database-alert-outline"
        title={t('launch.failed')}
        hint={t('launch.untouched', { cause: explainFailure(failure) })}
      >
        <WordButton mode="contained" label={t('common.retry')} onPress={onRetry} />
        <Suspense>
          {!isInUse && <RecoveryButton label={t('restoring.fromFile')} onRestored={onRetry} />}
        </Suspense>
      </EmptyNotice>
    </ScreenFrame>
  );
}
