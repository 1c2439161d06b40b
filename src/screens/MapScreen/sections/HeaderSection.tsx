import clsx from 'clsx';
import {useAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {fitFilterAtom, isParkingOnlyAtom} from '@/atoms/mapFilter';
import {Chip} from '@/components/Chip';
import {overlayStyles} from '@/components/map/overlayStyles';
import {useIsLandscape} from '@/theme/useIsLandscape';

import {CategoryChip} from '../components/CategoryChip';
import {SearchBar} from '../components/SearchBar';

export function HeaderSection({isFloating}: {isFloating: boolean}) {
  const {t} = useTranslation('map');
  const [fitFilter, setFitFilter] = useAtom(fitFilterAtom);
  const [isParkingOnly, setIsParkingOnly] = useAtom(isParkingOnlyAtom);
  const isLandscape = useIsLandscape();
  const variant = isFloating ? 'floating' : 'filled';

  return (
    <View
      className={clsx(isLandscape && 'flex-row')}
      style={overlayStyles.container}>
      <View className={clsx(isLandscape && '-mr-2 w-1/2')}>
        <SearchBar isFloating={isFloating} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="max-w-full grow-0 self-start"
        contentContainerClassName="gap-2 px-4 pb-3 pt-2.5">
        <CategoryChip variant={variant} />
        <Chip
          role="switch"
          variant={variant}
          icon={Check}
          label={t('chips.onlyAccessible')}
          isSelected={fitFilter !== 'all'}
          onPress={() =>
            setFitFilter(fitFilter === 'all' ? 'accessible' : 'all')
          }
        />
        <Chip
          role="switch"
          variant={variant}
          icon={SquareParking}
          label={t('chips.parking')}
          isSelected={isParkingOnly}
          onPress={() => setIsParkingOnly(!isParkingOnly)}
        />
      </ScrollView>
    </View>
  );
}
