import cscaSummary from '@assets/csca/summary.json';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LampMark } from '@/components/LampMark';
import { layout } from '@/components/layout';
import { Footnote, RowGroup } from '@/components/RowGroup';
import { DetailRow } from '@/components/rows';
import { StackScreen } from '@/components/StackScreen';
import { Card } from '@/components/Surface';
import { useLocalization, useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';

export function AboutScreen(): ReactNode {
  const { messages, formatDate } = useLocalization();
  const { articles, common } = messages;
  const { system } = useServices();
  return (
    <Article sections={articles.about.sections}>
      <View style={[layout.centered, layout.tileColumn]}>
        <LampMark size={84} />
        <AppText variant="name">{common.appName}</AppText>
      </View>
      <RowGroup>
        <DetailRow label={articles.version} value={system.appVersion} />
        <DetailRow label={articles.certificateDate} value={formatDate(cscaSummary.date)} />
        <DetailRow label={articles.certificateCountries} value={String(cscaSummary.countryCount)} />
      </RowGroup>
    </Article>
  );
}

export function PrivacyScreen(): ReactNode {
  return <Article sections={useMessages().articles.privacy.sections} />;
}

export function TermsScreen(): ReactNode {
  return <Article sections={useMessages().articles.terms.sections} />;
}

interface ArticleProps {
  sections: Record<string, { heading: string; body: string }>;
  children?: ReactNode;
}

function Article({ sections, children }: ArticleProps): ReactNode {
  return (
    <StackScreen>
      {children}
      {Object.values(sections).map(({ heading, body }) => (
        <Card key={heading} style={layout.tileColumn}>
          <AppText variant="section" role="heading">
            {heading}
          </AppText>
          <AppText color="secondary">{body}</AppText>
        </Card>
      ))}
      <Footnote text={useMessages().common.disclaimer} />
    </StackScreen>
  );
}
