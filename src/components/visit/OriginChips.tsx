import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {type NearbyOrigin, ORIGIN_KINDS} from '@/hooks/useNearbyOrigin';

const ICONS = {user: LocateFixed, map: MapIcon};

export function OriginChips({origin}: {origin: NearbyOrigin}) {
  const {t} = useTranslation('visit');
  return (
    <View
      role="radiogroup"
      aria-label={t('origin.label')}
      className="flex-row flex-wrap gap-2 px-5 pb-2">
      {ORIGIN_KINDS.map(kind => (
        <Chip
          key={kind}
          role="radio"
          icon={ICONS[kind]}
          label={t(`origin.${kind}`)}
          isSelected={kind === origin.kind}
          onPress={() => origin.selectKind(kind)}
        />
      ))}
    </View>
  );
}
