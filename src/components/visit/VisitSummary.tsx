import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {SectionHeading} from '@/components/SectionHeading';
import {getCategory} from '@/domain/categories';
import {
  calculateAccessFit,
  calculateToiletFit,
  hasParkingProfile,
} from '@/domain/fit';
import {STOP_CATEGORY_IDS} from '@/domain/stops';

import {NearbyToiletRows} from './NearbyToiletRows';
import {OnSiteRow} from './OnSiteRow';
import {ParkingRows} from './ParkingRows';
import {TransitRows} from './TransitRows';

function VisitRows({place}: {place: PlaceSummary}) {
  const {t} = useTranslation(['visit', 'place']);
  const profile = useAtomValue(profileAtom);
  const {hasEntrance} = getCategory(place.categoryId);
  const toiletFit = calculateToiletFit(place.currentMeasurement, profile);
  const hasFittingToilet = toiletFit.status === 'accessible';
  const isStop = STOP_CATEGORY_IDS.includes(place.categoryId);

  return (
    <View>
      <SectionHeading title={t('title')} />
      {hasParkingProfile(profile) ? (
        <ParkingRows place={place} />
      ) : (
        !isStop && <TransitRows place={place} />
      )}
      <OnSiteRow
        place={place}
        group="entrance"
        icon={hasEntrance ? DoorOpen : MoveHorizontal}
        title={t(
          hasEntrance
            ? 'place:measurements.entrance'
            : 'place:measurements.access',
        )}
        fit={calculateAccessFit(place, profile)}
      />
      {(hasEntrance || hasFittingToilet) && (
        <OnSiteRow
          place={place}
          group="toilet"
          icon={CATEGORY_ICONS.toilet}
          title={t('place:measurements.toilet')}
          fit={toiletFit}
          isLast={hasFittingToilet}
        />
      )}
      {!hasFittingToilet && <NearbyToiletRows place={place} />}
    </View>
  );
}

/** "Your whole visit" and the links to the nearby lists. A bay or an obstacle has the links only. */
export function VisitSummary({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('visit');
  const navigation = useNavigation();
  const {key, isParking} = getCategory(place.categoryId);
  const params = {placeId: place.id};
  return (
    <View className="gap-3">
      {!isParking && key !== 'obstacle' && <VisitRows place={place} />}
      <ButtonRow>
        <Button
          variant="neutral"
          size="small"
          label={t('parking.title')}
          onPress={() => navigation.navigate('ParkingList', params)}
        />
        <Button
          variant="neutral"
          size="small"
          label={t('toilets.title')}
          onPress={() => navigation.navigate('ToiletList', params)}
        />
      </ButtonRow>
    </View>
  );
}
