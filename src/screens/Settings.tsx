import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PillChip } from '../components/PillChip';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { BackupCard } from '../components/settings/BackupCard';
import { NotesCard } from '../components/settings/NotesCard';
import { Explanation, SettingsCard } from '../components/settings/SettingsCard';
import { SpeechSettings } from '../components/textTools/SpeechSettings';
import { usePreferences, usePreferenceSaving } from '../hooks/usePreferences';
import { THEME_CHOICES } from '../model/settings';
import type { InnerScreen } from '../navigation/routes';

const PRIVACY_TOPICS = ['storage', 'textService', 'speech', 'scan', 'backups'] as const;

export default function Settings({ navigation }: InnerScreen<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences().theme;
  const saving = usePreferenceSaving();
  return (
    <ScreenFrame>
      <TitleBar title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.cards}>
        <BackupCard />
        <SettingsCard title={t('settings.theme')}>
          <View style={styles.chips}>
            {THEME_CHOICES.map((theme) => (
              <PillChip
                key={theme}
                isOn={theme === chosen}
                label={t(`settings.themes.${theme}`)}
                onPress={() => saving.mutate({ theme })}
              />
            ))}
          </View>
        </SettingsCard>
        <NotesCard />
        <SettingsCard title={t('readAloud.title')}>
          <SpeechSettings />
        </SettingsCard>
        <SettingsCard title={t('privacy.title')}>
          {PRIVACY_TOPICS.map((topic) => (
            <Explanation
              key={topic}
              heading={t(`privacy.${topic}.heading`)}
              text={t(`privacy.${topic}.text`)}
            />
          ))}
        </SettingsCard>
        <View style={styles.version}>
          <Explanation text={t('settings.version', { version: Constants.expoConfig?.version })} />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { paddingVertical: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  version: { alignItems: 'center', padding: 12 },
});
