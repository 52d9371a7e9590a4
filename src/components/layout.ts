import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  centeredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  /** Children of equal height, side by side. */
  tileRow: { flexDirection: 'row', gap: SPACING.sm },
  tileColumn: { gap: SPACING.sm },
  /** A screen's content: inside the gutters, and centred on wide displays. */
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
