import {useNavigation} from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bike from 'lucide-react-native/icons/bike';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {zRouteMode} from '@/api/generated/zod.gen';
import {Chip} from '@/components/Chip';
import {IconButton} from '@/components/IconButton';

import {EndpointField} from '../components/EndpointField';
import type {EndpointRole, RoutePlan} from '../useRoutePlan';

const MODE_ICONS = {walk: Accessibility, bike: Bike};

type Props = {
  plan: RoutePlan;
  onPlanChange: (changes: Partial<RoutePlan>) => void;
  onEdit: (role: EndpointRole) => void;
};

export function HeaderSection({plan, onPlanChange, onEdit}: Props) {
  const {t} = useTranslation(['route', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {origin, destination} = plan;

  return (
    <View
      className="max-h-[35%] border-b border-divider"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingLeft: insets.left,
      }}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2.5 px-1 pb-3 pt-2">
        <View className="flex-row items-center gap-1">
          <IconButton
            icon={ChevronLeft}
            label={t('common:back')}
            onPress={navigation.goBack}
            className="self-start"
          />
          <View className="flex-1 gap-1.5">
            <EndpointField
              endpointRole="origin"
              value={origin}
              onPress={() => onEdit('origin')}
            />
            <EndpointField
              endpointRole="destination"
              value={destination}
              onPress={() => onEdit('destination')}
            />
          </View>
          <IconButton
            icon={ArrowUpDown}
            label={t('swap')}
            onPress={() =>
              onPlanChange({origin: destination, destination: origin})
            }
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('modes.label')}
          className="flex-row flex-wrap gap-2 pl-12">
          {zRouteMode.options.map(mode => (
            <Chip
              key={mode}
              role="radio"
              variant="outlined"
              icon={MODE_ICONS[mode]}
              label={t(`modes.${mode}`)}
              isSelected={mode === plan.mode}
              onPress={() => onPlanChange({mode})}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
