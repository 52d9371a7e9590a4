import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';

import { usePalette } from '@/contexts/PaletteContext';

interface NumberPickerProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** The system's picker: a wheel on iOS and a menu on Android. */
export function NumberPicker<Value extends number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: NumberPickerProps<Value>): ReactNode {
  const { text: color } = usePalette();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(selectedValue)}
      onValueChange={(_, index) => onSelect(values[index] ?? selectedValue)}
      style={{ color }}
      itemStyle={{ color }}
    >
      {values.map((value) => (
        <Picker.Item key={value} label={formatValue(value)} value={String(value)} />
      ))}
    </Picker>
  );
}
