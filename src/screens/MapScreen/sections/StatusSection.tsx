import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {overlayStyles} from '@/components/map/overlayStyles';
import {Notice} from '@/components/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {StatusPill} from '../components/StatusPill';
import {useMapNotice} from '../useMapNotice';
import type {MapPlaces} from '../useMapPlaces';

type Props = {
  mapPlaces: MapPlaces;
  offlineNotice: ReactNode;
  onLocate: () => void;
};

/** Fills the space between the header and the controls. */
export function StatusSection({mapPlaces, offlineNotice, onLocate}: Props) {
  const {t} = useTranslation('map');
  const notice = useMapNotice(mapPlaces, onLocate);
  const count = mapPlaces.isLoading ? 0 : mapPlaces.visiblePlaces.length;
  useAnnouncement(count > 0 ? t('list.title', {count}) : null);

  return (
    <View className="flex-1" style={overlayStyles.container}>
      {(notice || offlineNotice) && (
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          className="-mt-2 grow-0"
          contentContainerClassName="gap-2 px-4 pb-3 pt-2">
          {offlineNotice}
          {notice && <Notice isFloating isAnnounced {...notice} />}
        </ScrollView>
      )}
      <StatusPill mapPlaces={mapPlaces} />
    </View>
  );
}
