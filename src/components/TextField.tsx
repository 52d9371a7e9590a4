import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { getMaxFontScale, RADII, SIZES, SPACING, TEXT_STYLES } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Surface } from './Surface';

const { fontFamily, fontSize } = TEXT_STYLES.body;

/** A bare input in the app's font and colours. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={palette.secondary}
      style={[styles.input, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error: string | null;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={layout.tileColumn}>
      <AppText variant="control" color="secondary">
        {label}
      </AppText>
      <Surface style={styles.box}>
        <AppTextInput
          aria-label={label}
          style={[styles.field, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
      </Surface>
      {error !== null && (
        <AppText variant="detail" color="fail">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, minHeight: SIZES.target },
  box: { borderRadius: RADII.tile },
  field: { padding: SPACING.lg, borderRadius: RADII.tile },
  multiline: { minHeight: 112, maxHeight: 180, paddingTop: SPACING.lg, textAlignVertical: 'top' },
});
