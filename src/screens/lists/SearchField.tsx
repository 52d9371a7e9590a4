import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Surface } from '@/components/Surface';
import { AppTextInput } from '@/components/TextField';
import { useMessages } from '@/contexts/LocalizationContext';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/theme';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const { lists } = useMessages();
  return (
    <Surface style={[layout.centeredRow, styles.field]}>
      <Icon name="search" color="secondary" size={18} />
      <AppTextInput
        aria-label={lists.search}
        placeholder={lists.search}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={lists.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADII.pill, paddingLeft: SPACING.lg },
  input: { flex: 1, minWidth: 0 },
});
