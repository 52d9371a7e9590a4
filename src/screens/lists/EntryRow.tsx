import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Portrait } from '@/components/Portrait';
import { PressableSurface } from '@/components/Surface';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { ListEntry } from '@/storage/listEntries';
import { RADII, SPACING } from '@/theme';

import { useEntryQuery } from './useEntryQuery';

export const EntryRow = memo(function EntryRow({ entry }: { entry: ListEntry }): ReactNode {
  const { messages, formatDate } = useLocalization();
  const { id, displayName, note, createdAt } = entry;
  const photoUri = useEntryQuery(id).data?.photoUri ?? null;
  const addedText = messages.lists.added(formatDate(createdAt));

  return (
    <PressableSurface
      aria-label={`${displayName}, ${note}, ${addedText}`}
      fill="card"
      onPress={() => router.navigate(`/entry/${id}`)}
      style={[layout.row, styles.row]}
    >
      <Portrait photoUri={photoUri} name={displayName} width={62} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {displayName}
        </AppText>
        {note !== '' && (
          <AppText variant="detail" numberOfLines={2}>
            {note}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {addedText}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="secondary" size={16} />
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.md, borderRadius: RADII.tile },
  text: { flex: 1, gap: SPACING.xxs },
});
