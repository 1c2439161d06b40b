import Eye from 'lucide-react-native/icons/eye';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {useIsLargeText} from '@/theme/useIsLargeText';

const TERMS = [
  {key: 'public', icon: Eye},
  {key: 'permanent', icon: InfinityIcon},
  {key: 'optional', icon: ListChecks},
] as const;

export function TermsList() {
  const {t} = useTranslation('osm');
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-4 pt-1">
      {TERMS.map(({key, icon}) => (
        <View key={key} accessible className="flex-row items-start gap-3">
          {!isLargeText && <IconTile icon={icon} />}
          <View className="flex-1">
            <AppText weight="semibold">{t(`terms.${key}.title`)}</AppText>
            <AppText size="secondary" color="textSecondary">
              {t(`terms.${key}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
