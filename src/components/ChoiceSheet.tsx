import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { SheetRow, type SheetRowProps } from './SheetRow';

export interface Choice<Value> extends Pick<SheetRowProps, 'label' | 'icon' | 'iconColor'> {
  value: Value;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
  /** Also called before `onChoose`. */
  onClose: () => void;
  /** Shown under the choices. */
  children?: ReactNode;
}

/** Picks one of several values. */
export function ChoiceSheet<Value>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
  children,
}: ChoiceSheetProps<Value>): ReactNode {
  const choose = (value: Value): void => {
    onClose();
    onChoose(value);
  };
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {choices.map(({ value, ...row }, index) => (
          <SheetRow
            key={index}
            role="radio"
            {...row}
            isChecked={value === chosen}
            onPress={() => choose(value)}
          />
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}
