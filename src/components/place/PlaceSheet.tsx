import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {DraggableSheet} from '@/components/DraggableSheet';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {PhotoStrip} from '@/components/photos/PhotoStrip';
import {SavePlaceButton} from '@/components/SavePlaceButton';
import {useOpenPlaceDetail} from '@/hooks/useOpenPlaceDetail';
import {usePlaceActions} from '@/hooks/usePlaceActions';
import {usePlaceQuery} from '@/hooks/usePlaceQuery';
import {formatDistance} from '@/i18n/format';
import {formatPlaceName, formatPlaceSubtitle} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {AccessNotes} from './AccessNotes';
import {FitActions} from './FitActions';
import {FitSummary} from './FitSummary';
import {LoadErrorNotice} from './LoadErrorNotice';
import {MeasurementTiles} from './MeasurementTiles';
import {PlaceActionBar} from './PlaceActionBar';
import {PlaceFacts} from './PlaceFacts';
import {PlaceWarnings} from './PlaceWarnings';
import {ProfilePrompt} from './ProfilePrompt';

type Props = {
  /** Shown at once, until the detail has loaded. */
  place: PlaceSummary;
  distanceM?: number | null;
  onClose: () => void;
  onHeightChange?: (height: number) => void;
};

export function PlaceSheet({
  place: summary,
  distanceM = null,
  onClose,
  onHeightChange,
}: Props) {
  const {t, i18n} = useTranslation('place');
  const isLargeText = useIsLargeText();
  const openPlaceDetail = useOpenPlaceDetail();
  const {sharePlace} = usePlaceActions();
  const isOffline = useAtomValue(isOfflineAtom);
  const {detail, isNotFound, error, fetchedAt, refetch} = usePlaceQuery(
    summary.id,
  );

  const place = detail ?? summary;
  const name = formatPlaceName(place, i18n);

  const header = (
    <View
      className={clsx('gap-2', isLargeText ? 'flex-col-reverse' : 'flex-row')}>
      <View
        className={clsx('justify-center gap-0.5', !isLargeText && 'flex-1')}>
        <AppText role="heading" size="subtitle" weight="bold">
          {name}
        </AppText>
        <PlaceFacts
          facts={[
            formatPlaceSubtitle(place, i18n),
            distanceM === null ? null : formatDistance(distanceM, t),
          ]}
          openingHours={detail?.status === 'closed' ? null : place.openingHours}
        />
      </View>
      <View className="flex-row justify-end gap-2">
        <SavePlaceButton place={place} variant="tile" />
        <IconButton
          variant="tile"
          icon={Share2}
          label={t('action.share')}
          onPress={() => sharePlace(place)}
        />
      </View>
    </View>
  );

  return (
    <DraggableSheet
      name={name}
      header={header}
      actions={!isNotFound && <PlaceActionBar place={place} />}
      onClose={onClose}
      onDragUp={() => openPlaceDetail(place)}
      onHeightChange={onHeightChange}>
      {isNotFound ? (
        <Notice
          tone="danger"
          title={t('notFound.title')}
          message={t('notFound.body')}
        />
      ) : (
        <>
          {/* While offline, the map's banner stays visible above the sheet. */}
          {error && !isOffline && (
            <LoadErrorNotice
              error={error}
              fetchedAt={fetchedAt}
              onRetry={refetch}
            />
          )}
          <PlaceWarnings place={place} />
          <FitSummary place={place} />
          <MeasurementTiles place={place} />
          <AccessNotes place={place} />
          {detail?.photos.length ? (
            <PhotoStrip place={detail} size="small" />
          ) : null}
          <FitActions place={place} detail={detail}>
            <Button
              variant="neutral"
              size="small"
              icon={Info}
              label={t('action.details')}
              onPress={() => openPlaceDetail(place)}
            />
          </FitActions>
          <ProfilePrompt place={place} />
        </>
      )}
    </DraggableSheet>
  );
}
