import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Card } from './Surface';

interface NoticeProps {
  icon: IconName;
  iconColor: ColorRole;
  title?: string;
  message: string;
}

export function Notice({ icon, iconColor, title, message }: NoticeProps): ReactNode {
  return (
    <Card accessible style={layout.row}>
      <Icon name={icon} color={iconColor} size={24} />
      <View style={layout.fill}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="detail" color={title === undefined ? 'text' : 'secondary'}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}
