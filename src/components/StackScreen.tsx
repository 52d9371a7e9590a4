import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { layout } from './layout';
import { ScreenFooter } from './ScreenFooter';

interface StackScreenProps {
  /** Stays above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a native header. */
export function StackScreen({ footer, children }: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const rootRef = useRef<ComponentRef<typeof View>>(null);
  // Measured, because the screen starts behind the header on iOS 26 and below it elsewhere.
  const [windowOffset, setWindowOffset] = useState(0);
  // On iOS the scroll view adds the bottom inset itself.
  const paddingBottom = SPACING.lg + (footer || Platform.OS === 'ios' ? 0 : insets.bottom);

  return (
    <View
      ref={rootRef}
      style={layout.fill}
      onLayout={() => rootRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={layout.fill}
      >
        <ScrollView
          contentInsetAdjustmentBehavior="automatic"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.content, styles.body, { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingTop: SPACING.md },
});
