import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import type {IconComponent} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';

type Props = {icon: IconComponent; text: string; caption: string};

export function NoteRow({icon, text, caption}: Props) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <IconTile icon={icon} size="small" />
      <View className="flex-1">
        <AppText size="secondary" weight="semibold">
          {text}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
