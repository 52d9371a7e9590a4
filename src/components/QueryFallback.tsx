import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';

import { Button } from './Button';
import { layout } from './layout';
import { ErrorState } from './MessageState';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading and error states of a database query. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { common } = useMessages();
  const { secondary } = usePalette();
  if (!query.isError) {
    return <ActivityIndicator aria-label={common.loading} color={secondary} style={layout.fill} />;
  }
  return (
    <ScrollView contentContainerStyle={[layout.content, layout.grow]}>
      <ErrorState icon="alert-circle-outline" {...common.loadFailed}>
        <Button label={common.retry} onPress={() => void query.refetch()} />
      </ErrorState>
    </ScrollView>
  );
}
