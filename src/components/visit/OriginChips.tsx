import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {RadioChips} from '@/components/RadioChips';
import {type NearbyOrigin, ORIGIN_KINDS} from '@/hooks/useNearbyOrigin';

const ICONS = {user: LocateFixed, map: MapIcon};

export function OriginChips({origin}: {origin: NearbyOrigin}) {
  const {t} = useTranslation('visit');
  return (
    <RadioChips
      label={t('origin.label')}
      options={ORIGIN_KINDS.map(kind => ({
        value: kind,
        label: t(`origin.${kind}`),
        icon: ICONS[kind],
      }))}
      value={origin.kind}
      onSelect={origin.selectKind}
      className="pb-2"
    />
  );
}
