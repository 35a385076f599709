import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../../theme/themes';
import { MenuSheet, type MenuEntry } from '../MenuSheet';
import { RoundButton } from '../RoundButton';
import { PillBar, SearchPill } from '../search/SearchPill';

interface HomeHeaderProps {
  menu: MenuEntry[];
  onSearch: () => void;
}

export function HomeHeader({ menu, onSearch }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [showsMenu, setShowsMenu] = useState(false);
  return (
    <PillBar>
      <RoundButton icon="menu" label={t('home.menu')} onPress={() => setShowsMenu(true)} />
      <Pressable
        role="button"
        aria-label={t('search.field')}
        onPress={onSearch}
        style={({ pressed }) => [styles.search, pressed && styles.held]}
      >
        <SearchPill>
          <Text variant="bodyMedium" style={{ color: palette.onSurfaceVariant }}>
            {t('search.field')}
          </Text>
        </SearchPill>
      </Pressable>
      {showsMenu && (
        <MenuSheet title={t('home.menu')} hidesTitle entries={menu} onClose={() => setShowsMenu(false)} />
      )}
    </PillBar>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, flexDirection: 'row' }, held: { opacity: 0.6 } });
