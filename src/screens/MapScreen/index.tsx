import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import {useEffect, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isOfflineAtom} from '@/atoms/connectivity';
import {AppMapView} from '@/components/map/AppMapView';
import {overlayStyles} from '@/components/map/overlayStyles';
import {ZOOM_LEVELS} from '@/domain/camera';
import {type Cluster, isSplittable} from '@/domain/clustering';
import {calculateBbox, getBboxCenter} from '@/domain/geometry';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import type {TabParamList} from '@/navigation/routeParams';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';

import {ClusterSheet} from './components/ClusterSheet';
import {OfflineBanner} from './components/OfflineBanner';
import {OfflineNotice} from './components/OfflineNotice';
import {ControlsSection} from './sections/ControlsSection';
import {HeaderSection} from './sections/HeaderSection';
import {PlaceListSection} from './sections/PlaceListSection';
import {SelectedPlaceSection} from './sections/SelectedPlaceSection';
import {StatusSection} from './sections/StatusSection';
import {useLocateUser} from './useLocateUser';
import {INITIAL_CAMERA, useMapCamera} from './useMapCamera';
import {getMarkerId, useMapMarkers} from './useMapMarkers';
import {useMapPlaces} from './useMapPlaces';
import {usePlaceSelection} from './usePlaceSelection';

export function MapScreen() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const focus = useRoute<RouteProp<TabParamList, 'Map'>>().params?.focus;
  const insets = useSafeAreaInsets();
  const isOffline = useAtomValue(isOfflineAtom);
  const isCompactHeight = useIsCompactHeight();
  const [isListVisible, setIsListVisible] = useState(false);
  const [openCluster, setOpenCluster] = useState<Cluster | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const {
    mapRef,
    viewport,
    updateViewport,
    moveCamera,
    changeZoom,
    showPosition,
  } = useMapCamera(focus);
  const locateUser = useLocateUser(showPosition);
  const mapPlaces = useMapPlaces(viewport);
  const {selectedPlace, selectPlace, clearSelection} = usePlaceSelection(focus);
  const markers = useMapMarkers(mapPlaces.clusters, selectedPlace, focus);

  useHardwareBack(isListVisible ? () => setIsListVisible(false) : undefined);
  useEffect(() => setIsListVisible(false), [focus]);

  const hasOfflineBanner = isOffline && !isCompactHeight;
  const offlineNotice = isOffline && isCompactHeight && (
    <OfflineNotice fetchedAt={mapPlaces.fetchedAt} />
  );
  const isSheetOpen = selectedPlace !== undefined;
  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: {display: isSheetOpen ? 'none' : 'flex'},
    });
  }, [navigation, isSheetOpen]);

  function handleMarkerPress(markerId: string) {
    const cluster = mapPlaces.clusters.find(
      candidate => getMarkerId(candidate) === markerId,
    );
    if (!cluster || !viewport) {
      return;
    }
    if (cluster.length === 1) {
      selectPlace(cluster[0].place);
      return;
    }
    clearSelection();
    if (isSplittable(cluster, viewport.zoom)) {
      const bbox = calculateBbox(cluster.map(({place}) => place));
      changeZoom(
        viewport.zoom <= ZOOM_LEVELS.district ? 2 : 1,
        getBboxCenter(bbox),
      );
    } else {
      setOpenCluster(cluster);
    }
  }

  return (
    <View className="flex-1 overflow-hidden bg-surface">
      {/* The controls precede the markers in the screen reader's order. */}
      <View
        className={clsx('z-10 flex-1', isListVisible && 'bg-background')}
        style={[
          !isListVisible && overlayStyles.container,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <View
          style={[
            overlayStyles.container,
            !hasOfflineBanner && {paddingTop: insets.top},
          ]}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          {hasOfflineBanner && (
            <OfflineBanner fetchedAt={mapPlaces.fetchedAt} />
          )}
          <HeaderSection isFloating={!isListVisible} />
        </View>
        {isListVisible && (
          <PlaceListSection
            mapPlaces={mapPlaces}
            viewport={viewport}
            offlineNotice={offlineNotice}
            onZoomOut={() => changeZoom(-1)}
            onShowMap={() => setIsListVisible(false)}
          />
        )}
        {!isListVisible && !isSheetOpen && (
          <>
            <StatusSection
              mapPlaces={mapPlaces}
              offlineNotice={offlineNotice}
              onLocate={locateUser}
            />
            <ControlsSection
              accessibleCount={mapPlaces.accessibleCount}
              zoom={(viewport ?? INITIAL_CAMERA).zoom}
              onZoomChange={changeZoom}
              onLocate={locateUser}
              onShowList={() => setIsListVisible(true)}
            />
          </>
        )}
        {selectedPlace && (
          <SelectedPlaceSection
            place={selectedPlace}
            onClose={clearSelection}
            onReveal={height => {
              setSheetHeight(height);
              moveCamera(
                {center: selectedPlace},
                {top: headerHeight, bottom: height},
              );
            }}
          />
        )}
      </View>
      <View
        aria-hidden={isListVisible || isSheetOpen}
        className="absolute inset-0">
        <AppMapView
          ref={mapRef}
          initialCamera={INITIAL_CAMERA}
          markers={isListVisible ? [] : markers}
          bottomInset={isSheetOpen ? sheetHeight : 0}
          onViewportChange={updateViewport}
          onMarkerPress={handleMarkerPress}
          // Centring on a tap is the alternative to dragging (WCAG 2.5.7).
          onMapPress={center =>
            isSheetOpen ? clearSelection() : moveCamera({center})
          }
        />
      </View>
      {openCluster && (
        <ClusterSheet
          cluster={openCluster}
          onSelect={selectPlace}
          onClose={() => setOpenCluster(null)}
        />
      )}
    </View>
  );
}
