import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';

import { Button } from './Button';
import { layout } from './layout';
import { MessageState } from './MessageState';

/** Shown when a link leads to a record or entry that has been deleted. */
export function MissingItem({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={[layout.content, layout.fill]}>
      <MessageState icon="trash-outline" title={title} message={message}>
        <Button label={useMessages().common.close} onPress={() => router.back()} />
      </MessageState>
    </View>
  );
}
