import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { RADII, SPACING, COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Surface } from './Surface';

export function CloseButton({ onPress }: { onPress?: () => void }): ReactNode {
  const { common } = useMessages();
  return (
    <IconButton icon="close" label={common.close} onPress={onPress ?? (() => router.back())} />
  );
}

export function SettingsButton(): ReactNode {
  const { settings } = useMessages();
  return (
    <IconButton
      icon="settings-outline"
      label={settings.title}
      onPress={() => router.navigate('/settings')}
    />
  );
}

export function Pill({ text, label }: { text: string; label?: string }): ReactNode {
  return (
    <Surface style={styles.pill}>
      <AppText variant="control" maxFontSizeMultiplier={COMPACT_FONT_SCALE} aria-label={label}>
        {text}
      </AppText>
    </Surface>
  );
}

export function AgeLimitPill({ ageLimit }: { ageLimit: number }): ReactNode {
  return <Pill text={`${ageLimit}+`} label={useMessages().common.ageLimitLabel(ageLimit)} />;
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.card, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
