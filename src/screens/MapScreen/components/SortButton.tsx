import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {OptionSheet} from '@/components/OptionSheet';
import {SORT_ORDERS, type SortOrder} from '@/domain/placeFilter';

type Props = {order: SortOrder; onChange: (order: SortOrder) => void};

export function SortButton({order, onChange}: Props) {
  const {t} = useTranslation('map');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const orderLabel = t(`list.order.${order}`);

  return (
    <>
      <AppPressable
        role="button"
        label={t('list.sortLabel', {order: orderLabel})}
        onPress={() => setIsSheetVisible(true)}
        className="flex-row items-center gap-1">
        <AppText size="secondary" weight="semibold" color="primary">
          {orderLabel}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="primary" />
      </AppPressable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('list.sortTitle')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`list.order.${value}`),
          description: t(`list.orderDescription.${value}`),
        }))}
        value={order}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
