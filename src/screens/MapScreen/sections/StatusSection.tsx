import {ScrollView, View} from 'react-native';

import {overlayStyles} from '@/components/map/overlayStyles';
import {Notice} from '@/components/Notice';

import {StatusPill} from '../components/StatusPill';
import {useMapNotice} from '../useMapNotice';
import type {MapPlaces} from '../useMapPlaces';

type Props = {mapPlaces: MapPlaces; onLocate: () => void};

/** Fills the space between the header and the controls. */
export function StatusSection({mapPlaces, onLocate}: Props) {
  const notice = useMapNotice(mapPlaces, onLocate);
  return (
    <View className="flex-1" style={overlayStyles.container}>
      {notice && (
        <ScrollView
          alwaysBounceVertical={false}
          className="-mt-2 grow-0"
          contentContainerClassName="px-4 pb-3 pt-2">
          <Notice isFloating isAnnounced {...notice} />
        </ScrollView>
      )}
      <StatusPill mapPlaces={mapPlaces} />
    </View>
  );
}
