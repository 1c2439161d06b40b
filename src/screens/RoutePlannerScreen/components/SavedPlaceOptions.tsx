import {useAtomValue} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';

import {savedPlacesAtom} from '@/atoms/savedPlaces';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {createPlaceEndpoint} from '@/components/route/createPlaceEndpoint';
import {SectionHeading} from '@/components/SectionHeading';
import {formatPlaceName, formatPlaceSubtitle} from '@/i18n/placeText';
import type {RouteEndpoint} from '@/navigation/routeParams';

type Props = {onSelect: (endpoint: RouteEndpoint) => void};

export function SavedPlaceOptions({onSelect}: Props) {
  const {t, i18n} = useTranslation('route');
  const places = useAtomValue(savedPlacesAtom).flatMap(
    ({summary}) => summary ?? [],
  );
  if (places.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('endpoints.saved')} className="mt-3" />
      {places.map(place => (
        <ListRow
          key={place.id}
          leading={<IconTile size="small" icon={Bookmark} />}
          title={formatPlaceName(place, i18n)}
          subtitle={formatPlaceSubtitle(place, i18n) ?? undefined}
          onPress={() => onSelect(createPlaceEndpoint(place, i18n))}
        />
      ))}
    </>
  );
}
