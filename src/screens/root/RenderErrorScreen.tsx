import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreen } from '@/components/FullScreen';
import { ErrorState } from '@/components/MessageState';
import { useMessages } from '@/contexts/LocalizationContext';

import { AppearanceProvider } from './AppearanceProvider';

/** Replaces `AppRoot` after a render error. The error's text is not shown: it could hold guest data. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <RenderErrorContent onRetry={() => void retry()} />
    </AppearanceProvider>
  );
}

function RenderErrorContent({ onRetry }: { onRetry: () => void }): ReactNode {
  const { common, failure } = useMessages();
  return (
    <FullScreen footer={<Button label={common.retry} onPress={onRetry} />}>
      <ErrorState icon="alert-circle-outline" {...failure.render} />
    </FullScreen>
  );
}
