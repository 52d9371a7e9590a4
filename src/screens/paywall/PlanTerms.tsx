import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useMessages } from '@/contexts/LocalizationContext';
import type { Messages } from '@/lang/catalog';
import type { Plan } from '@/services';
import { COMPACT_FONT_SCALE } from '@/theme';

const ARTICLES = ['terms', 'privacy'] as const;

/** The wording that the stores require beside a purchase button. */
export function PlanTerms({ plan }: { plan: Plan | undefined }): ReactNode {
  const messages = useMessages();
  return (
    <View>
      {plan && (
        <AppText
          variant="caption"
          color="secondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {describeTerms(messages, plan)}
        </AppText>
      )}
      <View style={styles.links}>
        {ARTICLES.map((article) => (
          <Button
            key={article}
            label={messages.articles[article].title}
            variant="link"
            size="compact"
            onPress={() => router.navigate(`/${article}`)}
          />
        ))}
      </View>
    </View>
  );
}

function describeTerms({ paywall }: Messages, { price, period, trialDays }: Plan): string {
  const recurringPrice = `${price} ${paywall.plans[period].unit}`;
  const charge = trialDays ? paywall.trialTerms(trialDays, recurringPrice) : `${recurringPrice}.`;
  return `${charge} ${paywall.renewal}`;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
