import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import type {PlannerEndpoint} from '@/atoms/lastRoute';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useNearestAddress} from '@/hooks/useNearestAddress';
import {formatSearchResultName} from '@/i18n/searchText';
import {tones} from '@/theme/tones';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {
  type EndpointRole,
  type EndpointValue,
  getResolvedEndpoint,
} from '../useRoutePlan';

const ROLE_ICONS = {origin: Circle, destination: MapPin};

type Props = {
  endpointRole: EndpointRole;
  value: EndpointValue;
  onPress: () => void;
};

function FieldButton({endpointRole, value, onPress}: Props) {
  const {t} = useTranslation('route');
  const isLargeText = useIsLargeText();
  const isCurrentLocation =
    value === 'locating' || value?.source === 'currentLocation';
  const name =
    value === 'locating' ? t('endpoints.currentLocation') : value?.label;
  const placeholder = t(`${endpointRole}.placeholder`);

  return (
    <AppPressable
      role="button"
      label={name ? t(`${endpointRole}.label`, {name}) : placeholder}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-2.5 rounded-tile px-2.5 py-1',
        tones.neutral.className,
      )}>
      {!isLargeText && (
        <Icon
          icon={isCurrentLocation ? LocateFixed : ROLE_ICONS[endpointRole]}
          size={18}
          color={isCurrentLocation ? 'primary' : 'text'}
        />
      )}
      <AppText
        weight={name ? 'medium' : 'regular'}
        color={name ? 'text' : 'textSecondary'}
        className="flex-1">
        {name ?? placeholder}
      </AppText>
    </AppPressable>
  );
}

function PickedPointButton({
  value,
  ...props
}: Omit<Props, 'value'> & {value: PlannerEndpoint}) {
  const {t, i18n} = useTranslation('placeForm');
  const address = useNearestAddress(value);
  const label = address
    ? t('pin.near', {address: formatSearchResultName(address, i18n)})
    : value.label;
  return <FieldButton {...props} value={{...value, label}} />;
}

export function EndpointField(props: Props) {
  const endpoint = getResolvedEndpoint(props.value);
  return endpoint?.source === 'pickedPoint' ? (
    <PickedPointButton {...props} value={endpoint} />
  ) : (
    <FieldButton {...props} />
  );
}
