import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Progress } from '../../services/backup/job';
import type { SavedBackup } from '../../services/backup/pack';
import type { RestoreOffer } from '../../services/backup/restore';
import { usePalette } from '../../theme/themes';
import { ProgressBar } from '../ProgressBar';
import { StatusStrip } from '../StatusStrip';
import { Explanation } from './SettingsCard';
import { contentsLabel, replaceCost } from './wording';

export function ProgressDetails({ stage, fraction }: Progress): ReactNode {
  const { t } = useTranslation();
  // A locked phone suspends the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`backup.stages.${stage}`);
  return (
    <View style={styles.details}>
      <Explanation heading={label} text={t('backup.keepOpen')} />
      <ProgressBar key={stage} label={label} fraction={fraction} />
    </View>
  );
}

export function SavedDetails({ name, counts, missingFiles, withoutVideos }: SavedBackup): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <Explanation heading={name} text={contentsLabel(counts)} />
      {withoutVideos && <StatusStrip tone="warning" title={t('backup.videosLeftOut')} />}
      {missingFiles > 0 && (
        <StatusStrip
          tone="warning"
          title={t('backup.missing', { count: missingFiles })}
          hint={t('backup.missingHint')}
        />
      )}
    </View>
  );
}

export function OfferDetails({ offer, canMerge }: { offer: RestoreOffer; canMerge: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const cost = replaceCost(offer);
  const { counts, missingFiles } = offer;
  return (
    <View style={styles.details}>
      <Text variant="bodyLarge">{contentsLabel(counts)}</Text>
      {missingFiles > 0 && (
        <StatusStrip
          tone="warning"
          title={t('backup.missing', { count: missingFiles })}
          hint={t('restoring.missingHint')}
        />
      )}
      {canMerge ? (
        <>
          <Explanation heading={t('restoring.merge')} text={t('restoring.mergeHint')} />
          <View>
            <Explanation heading={t('restoring.replace')} text={t('restoring.replaceHint')} />
            <Text variant="bodyMedium" style={{ color: cost ? palette.error : palette.onSurfaceVariant }}>
              {cost || t('restoring.removesNone')}
            </Text>
          </View>
        </>
      ) : (
        <Explanation text={t('restoring.recoverHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingBottom: 8 },
});
