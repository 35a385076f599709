import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useCategories } from '../../hooks/useCategories';
import { useFolders } from '../../hooks/useFolders';
import type { SearchFilters } from '../../search/request';
import { activeFilters, withoutFilter, type FilterName } from '../../services/missedMatches';
import type { IconName } from '../../theme/ThemeRoot';
import { ChoiceSheet } from '../ChoiceSheet';
import { FolderChoice } from '../filing/FolderChoice';
import { ChipStrip, PillChip } from '../PillChip';
import { DayRangeChoice, rangeLabel } from './DayRangeChoice';

const CHIPS: [FilterName, IconName][] = [
  ['folder', 'folder-outline'],
  ['category', 'tag-outline'],
  ['media', 'paperclip'],
  ['dates', 'calendar-range'],
];

const GUTTER = 16;

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  const categories = useCategories() ?? [];
  const [choosing, setChoosing] = useState<FilterName>();
  const active = activeFilters(filters);
  // A filter that is on must stay in view, so the chips then wrap instead of scrolling.
  const inView = { maxWidth: useWindowDimensions().width - 2 * GUTTER, flexWrap: 'wrap' } as const;
  const close = (): void => setChoosing(undefined);
  const add = (filter: SearchFilters): void => onChange({ ...filters, ...filter });

  const values: Partial<Record<FilterName, string>> = {
    folder:
      filters.folderId === null
        ? t('folders.unfiled')
        : folders?.find(({ id }) => id === filters.folderId)?.name,
    category: categories.find(({ id }) => id === filters.categoryId)?.name,
    dates: rangeLabel(filters),
  };
  const press = (name: FilterName): void => {
    if (name === 'media') return add({ hasMedia: filters.hasMedia ? undefined : true });
    Keyboard.dismiss();
    setChoosing(name);
  };

  return (
    <>
      <ChipStrip>
        <View style={[styles.chips, active.length > 0 && inView]}>
          {CHIPS.map(([name, icon]) => {
            const filter = t(`search.filters.${name}`);
            const isOn = active.includes(name);
            const removal = {
              label: t('search.removeFilter', { filter }),
              onPress: () => onChange(withoutFilter(filters, name)),
            };
            return (
              <PillChip
                key={name}
                icon={isOn ? icon : undefined}
                label={values[name] ?? filter}
                isOn={isOn}
                onPress={() => press(name)}
                removal={isOn ? removal : undefined}
              />
            );
          })}
        </View>
      </ChipStrip>
      {choosing === 'folder' && (
        <FolderChoice
          title={t('search.filters.folder')}
          chosen={filters.folderId}
          onChoose={(folderId) => add({ folderId })}
          onClose={close}
        />
      )}
      {choosing === 'category' && (
        <ChoiceSheet
          title={t('search.filters.category')}
          choices={categories.map(({ id, name }) => ({ value: id, label: name, icon: 'tag-outline' }))}
          chosen={filters.categoryId}
          onChoose={(categoryId) => add({ categoryId })}
          onClose={close}
        >
          {categories.length === 0 && <Text variant="bodyMedium">{t('categories.empty')}</Text>}
        </ChoiceSheet>
      )}
      {choosing === 'dates' && <DayRangeChoice range={filters} onChoose={add} onClose={close} />}
    </>
  );
});

const styles = StyleSheet.create({ chips: { flexDirection: 'row', columnGap: 8 } });
