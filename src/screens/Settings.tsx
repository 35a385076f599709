import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../components/Panel';
import { ChipStrip, PillChip } from '../components/PillChip';
import { ScreenFrame, TitleBar } from '../components/ScreenFrame';
import { usePreferences, usePreferenceSaving } from '../hooks/usePreferences';
import { THEME_CHOICES } from '../model/settings';
import type { InnerScreen } from '../navigation/routes';

export default function Settings({ navigation }: InnerScreen<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences().theme;
  const saving = usePreferenceSaving();
  return (
    <ScreenFrame>
      <TitleBar title={t('settings.title')} onBack={navigation.goBack} />
      <GroupLabel>{t('settings.theme')}</GroupLabel>
      <ChipStrip>
        {THEME_CHOICES.map((theme) => (
          <PillChip key={theme} isOn={theme === chosen} label={t(`settings.themes.${theme}`)} onPress={() => saving.mutate({ theme })} />
        ))}
      </ChipStrip>
    </ScreenFrame>
  );
}
