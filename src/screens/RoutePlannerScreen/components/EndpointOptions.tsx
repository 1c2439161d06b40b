import clsx from 'clsx';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ROW_CLASSES, RowContent} from '@/components/RowContent';
import {useRequestPosition} from '@/hooks/useRequestPosition';
import {useUserLocation} from '@/hooks/useUserLocation';
import {joinLabels} from '@/i18n/joinLabels';

function CurrentLocationRow({onPress}: {onPress: () => void}) {
  const {t} = useTranslation('route');
  const {isDenied} = useUserLocation();
  const requestPosition = useRequestPosition();
  const title = t('endpoints.currentLocation');

  if (!isDenied) {
    return (
      <ListRow
        leading={<IconTile size="small" tone="primary" icon={LocateFixed} />}
        title={title}
        onPress={onPress}
      />
    );
  }
  const subtitle = t('endpoints.locationDenied');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <AppPressable
        disabled
        role="button"
        label={joinLabels(title, subtitle)}
        onPress={onPress}
        className={clsx(ROW_CLASSES, 'grow basis-48')}>
        <RowContent
          leading={<IconTile size="small" icon={LocateOff} />}
          title={title}
          subtitle={subtitle}
          color="textSecondary"
        />
      </AppPressable>
      <Button
        variant="text"
        label={t('endpoints.allowLocation')}
        accessibilityLabel={t('endpoints.allowLocationLabel')}
        onPress={requestPosition}
      />
    </View>
  );
}

type Props = {
  onUseLocation?: () => void;
  onSearch?: () => void;
  onPick: () => void;
};

/** The ways to choose an endpoint. A row without its callback is left out. */
export function EndpointOptions({onUseLocation, onSearch, onPick}: Props) {
  const {t} = useTranslation('route');
  return (
    <View>
      {onUseLocation && <CurrentLocationRow onPress={onUseLocation} />}
      {onSearch && (
        <ListRow
          leading={<IconTile size="small" tone="primary" icon={Search} />}
          title={t('endpoints.search')}
          onPress={onSearch}
        />
      )}
      <ListRow
        leading={<IconTile size="small" tone="primary" icon={MapPinned} />}
        title={t('endpoints.pick')}
        onPress={onPick}
      />
    </View>
  );
}
