import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { Card } from '@/components/Surface';
import { SPACING } from '@/theme';

interface ChartCardProps {
  title: string;
  summary?: string | null;
  children: ReactNode;
}

export function ChartCard({ title, summary = null, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="section" role="heading" style={layout.shrink}>
          {title}
        </AppText>
        {summary !== null && (
          <AppText variant="caption" color="secondary">
            {summary}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
