import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Portrait } from '@/components/Portrait';
import { Card } from '@/components/Surface';
import { PaletteContext } from '@/contexts/PaletteContext';
import { BANNER_PALETTE, type ColorRole, SPACING } from '@/theme';

// A long note must not push the other banners out of view. The entry's own screen shows all of it.
const MAX_DETAIL_LINE_COUNT = 8;

interface BannerProps {
  icon: IconName;
  iconColor: ColorRole;
  title: string;
  detail: string;
  caption?: string;
  /** Replaces the icon. */
  portrait?: { photoUri: string | null; name: string };
}

export function Banner({
  icon,
  iconColor,
  title,
  detail,
  caption,
  portrait,
}: BannerProps): ReactNode {
  return (
    <PaletteContext value={BANNER_PALETTE}>
      <Card style={[layout.row, styles.banner]}>
        {portrait ? (
          <Portrait {...portrait} width={84} />
        ) : (
          <View style={styles.icon}>
            <Icon name={icon} color={iconColor} size={30} />
          </View>
        )}
        <View accessible style={styles.text}>
          <AppText variant="banner" color={portrait ? iconColor : 'text'}>
            {title}
          </AppText>
          <AppText variant="detail" numberOfLines={MAX_DETAIL_LINE_COUNT}>
            {detail}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          )}
        </View>
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, alignItems: 'flex-start' },
  icon: { alignSelf: 'center', paddingLeft: SPACING.xs },
  text: { flex: 1, alignSelf: 'center', gap: SPACING.xxs },
});
