import {clsx} from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ReportReason} from '@/api/generated';
import {AppPressable} from '@/components/AppPressable';
import {Icon, type IconComponent} from '@/components/Icon';
import {RowContent} from '@/components/RowContent';
import {joinLabels} from '@/i18n/joinLabels';

const ICONS: Record<ReportReason, IconComponent> = {
  closed: DoorClosed,
  wrong_measurement: Ruler,
  wrong_location: MapPin,
  inappropriate_photo: ImageOff,
  other: MessageSquareText,
};

type Props = {
  reasons: readonly ReportReason[];
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
};

export function ReasonOptions({reasons, value, onChange}: Props) {
  const {t} = useTranslation('report');
  return (
    <View role="radiogroup" aria-label={t('question')} className="gap-2">
      {reasons.map(reason => {
        const isSelected = reason === value;
        const label = t(`reason.${reason}.label`);
        const description = t(`reason.${reason}.description`);
        return (
          <AppPressable
            key={reason}
            role="radio"
            label={joinLabels(label, description)}
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            className={clsx(
              'flex-row items-center gap-3 rounded-button',
              isSelected
                ? 'border-2 border-primary bg-primaryTint px-[13px] py-[9px]'
                : 'border border-controlBorder px-3.5 py-2.5',
            )}>
            <RowContent
              icon={ICONS[reason]}
              title={label}
              subtitle={description}
              color={isSelected ? 'primary' : 'text'}
            />
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'controlBorder'}
            />
          </AppPressable>
        );
      })}
    </View>
  );
}
