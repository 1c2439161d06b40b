import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceRecord} from '@/api/generated';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {ModerationButton} from '@/components/moderation/ModerationButton';
import {Tag} from '@/components/place/Tag';
import {
  formatCategory,
  formatPlaceName,
  formatStreetAddress,
  joinParts,
} from '@/i18n/placeText';

export function PlaceSection({place}: {place: PlaceRecord}) {
  const {t, i18n} = useTranslation('moderation');
  const navigation = useNavigation();
  const target = {targetId: place.id, placeId: place.id};

  return (
    <View className="gap-3">
      <View className="gap-1">
        {place.status !== 'active' && (
          <Tag label={t(`status.${place.status}`)} tone="danger" />
        )}
        <AppText role="heading" size="title" weight="bold">
          {formatPlaceName(place, i18n)}
        </AppText>
        <AppText size="secondary" color="textSecondary">
          {joinParts([
            formatCategory(place, i18n),
            formatStreetAddress(place, i18n),
          ])}
        </AppText>
      </View>
      {place.status === 'hidden' ? (
        <ModerationButton kind="unhide_place" {...target} />
      ) : (
        <ButtonRow>
          <Button
            size="small"
            variant="neutral"
            label={t('viewPlace')}
            onPress={() =>
              navigation.navigate('PlaceDetail', {placeId: place.id})
            }
          />
          <Button
            size="small"
            variant="neutral"
            label={t('editPlace')}
            onPress={() =>
              navigation.navigate('EditPlace', {placeId: place.id})
            }
          />
          <ModerationButton
            kind={place.status === 'closed' ? 'reopen_place' : 'close_place'}
            {...target}
          />
          <ModerationButton kind="hide_place" {...target} />
        </ButtonRow>
      )}
    </View>
  );
}
