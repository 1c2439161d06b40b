import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {SectionHeading} from '@/components/SectionHeading';

const TOPICS = [
  {key: 'profile', icon: Lock},
  {key: 'location', icon: MapPin},
  {key: 'tracking', icon: ShieldCheck},
] as const;

export function PrivacySection() {
  const {t} = useTranslation('about');
  return (
    <View>
      <SectionHeading title={t('privacy.title')} />
      <View className="gap-4">
        {TOPICS.map(({key, icon}) => (
          <View key={key} accessible className="flex-row gap-3">
            <IconTile icon={icon} tone="primary" size="small" />
            <View className="flex-1">
              <AppText weight="semibold">{t(`privacy.${key}.title`)}</AppText>
              <AppText size="secondary" color="textSecondary">
                {t(`privacy.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
