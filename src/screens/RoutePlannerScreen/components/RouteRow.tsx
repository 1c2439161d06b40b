import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useTranslation} from 'react-i18next';

import {AppPressable} from '@/components/AppPressable';
import {Icon} from '@/components/Icon';
import {RowContent, type RowContentProps} from '@/components/RowContent';
import {joinLabels} from '@/i18n/joinLabels';

type Props = RowContentProps & {
  /** Defined for a row that expands. Every other row shows its position on the map. */
  isExpanded?: boolean;
  onPress: () => void;
};

/** Denser than ListRow, since the sheet shares the screen with the map. */
export function RouteRow({isExpanded, onPress, ...content}: Props) {
  const {t} = useTranslation('route');
  const isExpandable = isExpanded !== undefined;
  const expandIcon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <AppPressable
      role="button"
      label={joinLabels(content.title, content.subtitle)}
      aria-expanded={isExpanded}
      accessibilityHint={isExpandable ? undefined : t('showOnMapHint')}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1">
      <RowContent {...content} />
      <Icon
        icon={isExpandable ? expandIcon : ChevronRight}
        size={20}
        color="textSecondary"
      />
    </AppPressable>
  );
}
