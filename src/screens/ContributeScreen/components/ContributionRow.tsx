import {useAtomValue} from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {osmLinkAtom} from '@/atoms/osmLink';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {OsmRetryButton} from '@/components/osm/OsmRetryButton';
import {OsmSyncStatus} from '@/components/osm/OsmSyncStatus';
import {PhotoImage} from '@/components/photos/PhotoImage';
import {formatRelativeDate} from '@/i18n/format';
import {joinLabels} from '@/i18n/joinLabels';
import {describeOsmSync} from '@/i18n/osmText';
import {formatPlaceName, joinParts} from '@/i18n/placeText';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {
  type ContributionItem,
  findFailedAction,
  findOsmSync,
} from '../contributionItems';
import {formatContributionSummary} from '../contributionText';
import {useContributionStatus} from '../useContributionStatus';
import {FailureDetails} from './FailureDetails';

const KIND_ICONS = {place: MapPin, measurement: Ruler, report: Flag};

type Props = {
  item: ContributionItem;
  onPress: () => void;
  onDiscard: () => void;
};

export function ContributionRow({item, onPress, onDiscard}: Props) {
  const {t, i18n} = useTranslation('contributions');
  const isLargeText = useIsLargeText();
  const status = useContributionStatus(item);
  const failedAction = findFailedAction(item);
  const osmSync = findOsmSync(item, useAtomValue(osmLinkAtom)?.state);
  const osmLabels = osmSync ? describeOsmSync(osmSync, t) : [];
  const footerClassName = isLargeText ? 'pb-3' : 'pb-3 pl-14';
  const name = formatPlaceName(item.place, i18n);
  const summary = joinParts([
    formatContributionSummary(item, i18n),
    formatRelativeDate(item.createdAt, t),
  ]);
  const thumbnail =
    item.kind === 'photo' ? (
      <View className="h-11 w-11 overflow-hidden rounded-tile bg-surface">
        <PhotoImage key={item.id} photoId={item.id} />
      </View>
    ) : (
      <IconTile icon={KIND_ICONS[item.kind]} />
    );

  return (
    <View className="mx-5 border-b border-divider">
      <AppPressable
        role="button"
        label={joinLabels(name, summary, status.label, ...osmLabels)}
        accessibilityHint={t('actions.hint')}
        onPress={onPress}
        className="flex-row items-center gap-3 py-3">
        {!isLargeText && thumbnail}
        <View className="flex-1">
          <AppText weight="semibold">{name}</AppText>
          <AppText size="caption" color="textSecondary">
            {summary}
          </AppText>
          <View className="flex-row items-center gap-1">
            <Icon icon={status.icon} size={15} color={status.color} />
            <AppText
              size="caption"
              weight="semibold"
              color={status.color}
              className="flex-1">
              {status.label}
            </AppText>
          </View>
          {osmSync && <OsmSyncStatus sync={osmSync} />}
        </View>
        <Icon icon={Ellipsis} color="textSecondary" />
      </AppPressable>
      {failedAction && (
        <View className={footerClassName}>
          <FailureDetails
            action={failedAction}
            name={joinLabels(name, summary)}
            onDiscard={onDiscard}
          />
        </View>
      )}
      {osmSync?.state === 'failed' && (
        <View className={footerClassName}>
          <OsmRetryButton
            key={item.id}
            measurementId={item.id}
            name={joinLabels(name, summary)}
          />
        </View>
      )}
    </View>
  );
}
