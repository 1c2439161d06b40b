import {useAtomValue} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {calculatePlaceFit} from '@/domain/fit';
import {
  formatPlaceFeatures,
  listOsmDescriptions,
} from '@/i18n/placeFeatureText';

import {NoteRow} from './NoteRow';
import {Tag} from './Tag';

/** What can decide a visit without changing the fit. The parent sets the gap between rows. */
export function AccessNotes({place}: {place: PlaceSummary}) {
  const {t, i18n} = useTranslation(['place', 'fit']);
  const {osmWheelchairTag, details} = place;
  const {entranceNote, hasPortableRamp} = place.currentMeasurement;
  const {status} = calculatePlaceFit(place, useAtomValue(profileAtom));
  // Beside a measured fit, `yes` adds nothing or contradicts it. The other values still warn.
  const isTagRelevant = osmWheelchairTag !== 'yes' || status === 'unknown';
  const features = formatPlaceFeatures(details, i18n);

  return (
    <>
      {entranceNote ? (
        <NoteRow
          icon={MessageSquareText}
          text={t('note.quotation', {text: entranceNote})}
          caption={t('note.entrance')}
        />
      ) : null}
      {hasPortableRamp && (
        <NoteRow
          icon={TriangleRight}
          text={t('note.portableRamp')}
          caption={t('note.portableRampBody')}
        />
      )}
      {osmWheelchairTag && isTagRelevant && (
        <NoteRow
          icon={osmWheelchairTag === 'yes' ? Accessibility : CircleAlert}
          text={t(`fit:osmWheelchairTag.${osmWheelchairTag}`)}
          caption={t('note.osmTag')}
        />
      )}
      {listOsmDescriptions(details, i18n).map(text => (
        <NoteRow
          key={text}
          icon={MessageSquareText}
          text={t('note.quotation', {text})}
          caption={t('note.osm')}
        />
      ))}
      {features.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {features.map(feature => (
            <Tag key={feature} label={feature} />
          ))}
        </View>
      )}
    </>
  );
}
