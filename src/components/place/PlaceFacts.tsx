import {AppText} from '@/components/AppText';
import {useOpeningStatus} from '@/hooks/useOpeningStatus';
import {joinParts, PART_SEPARATOR} from '@/i18n/placeText';

type Props = {
  facts: (string | null | undefined)[];
  openingHours: string | null;
};

/** The line under a place's name, which ends with its opening status. */
export function PlaceFacts({facts, openingHours}: Props) {
  const openingStatus = useOpeningStatus(openingHours);
  const text = joinParts(facts);
  if (!text && !openingStatus) {
    return null;
  }
  return (
    <AppText size="secondary" color="textSecondary">
      {text}
      {text && openingStatus ? PART_SEPARATOR : null}
      {openingStatus && (
        <AppText
          size="secondary"
          weight="semibold"
          color={openingStatus.isOpen ? 'accessible' : 'text'}>
          {openingStatus.text}
        </AppText>
      )}
    </AppText>
  );
}
