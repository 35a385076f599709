import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { IconName } from '../theme/ThemeRoot';
import { BottomSheet } from './BottomSheet';
import { SheetRow } from './SheetRow';

export interface MenuEntry {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  hidesTitle?: boolean;
  entries: MenuEntry[];
  /** Also called before the chosen entry's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ entries, ...sheet }: MenuSheetProps): ReactNode {
  const choose = (entry: MenuEntry): void => {
    sheet.onClose();
    entry.onPress();
  };
  return (
    <BottomSheet {...sheet}>
      <View role="menu">
        {entries.map((entry, index) => (
          <Fragment key={index}>
            {entry.isDestructive && index > 0 && <Divider style={styles.divider} />}
            <SheetRow role="menuitem" {...entry} onPress={() => choose(entry)} />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
