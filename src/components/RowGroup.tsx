import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { Surface } from './Surface';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  return (
    <View style={layout.tileColumn}>
      {title !== undefined && (
        <AppText variant="overline" color="secondary" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Surface style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Surface fill="raised" style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </Surface>
      {footnote !== undefined && <Footnote text={footnote} />}
    </View>
  );
}

/** Small print under a card, aligned with the card's text. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondary" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, letterSpacing: 1, textTransform: 'uppercase' },
  card: { borderRadius: RADII.card, paddingHorizontal: SPACING.lg },
  separator: { height: 1 },
  footnote: { paddingHorizontal: SPACING.lg },
});
