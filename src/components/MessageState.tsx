import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/contexts/useAnnouncement';
import { useIsLargeText } from '@/contexts/windowSize';
import { type ColorRole, SPACING } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { layout } from './layout';

interface MessageStateProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

/** An empty or blocked state, centred in the free space. */
export function MessageState({
  icon,
  iconColor = 'secondary',
  title,
  message,
  children,
}: MessageStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[layout.grow, layout.centered, styles.state]}>
      {!isLargeText && <IconCircle icon={icon} size={88} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A `MessageState` that screen readers announce. */
export function ErrorState(props: MessageStateProps): ReactNode {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <MessageState iconColor="caution" {...props} />;
}

const styles = StyleSheet.create({
  state: { gap: SPACING.gutter, paddingVertical: SPACING.gutter },
  actions: { gap: SPACING.sm, minWidth: 170, maxWidth: '100%' },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
});
