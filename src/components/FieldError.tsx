import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {Icon} from './Icon';

export function FieldError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={18} color="notAccessible" />
      <AppText
        size="secondary"
        weight="medium"
        color="notAccessible"
        className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
