import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isDefaultProfileAtom, profileAtom} from '@/atoms/profile';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {tones} from '@/theme/tones';
import {useIsLandscape} from '@/theme/useIsLandscape';
import {useIsLargeText} from '@/theme/useIsLargeText';
import {useShadowStyle} from '@/theme/useShadowStyle';

export function SearchBar({isFloating}: {isFloating: boolean}) {
  const {t} = useTranslation(['map', 'search']);
  const navigation = useNavigation();
  const {chairWidthCm, maxStepCm} = useAtomValue(profileAtom);
  const profileTone =
    tones[useAtomValue(isDefaultProfileAtom) ? 'warning' : 'primary'];
  const isLargeText = useIsLargeText();
  const isLandscape = useIsLandscape();
  const shadowStyle = useShadowStyle('floating');

  return (
    <View
      className={clsx(
        'mx-4 mt-2 flex-row rounded-button border-2 border-outline',
        isFloating ? 'bg-background' : 'bg-surface',
      )}
      style={isFloating ? shadowStyle : undefined}>
      <AppPressable
        role="button"
        label={t('search:label')}
        onPress={() => navigation.navigate('Search')}
        className="flex-1 flex-row items-center gap-2.5 py-3 pl-3.5 pr-1">
        <Icon icon={Search} color="textSecondary" />
        <AppText color="textSecondary" className="shrink">
          {t(
            isLargeText || isLandscape
              ? 'search:shortPlaceholder'
              : 'search:placeholder',
          )}
        </AppText>
      </AppPressable>
      {/* With large text the pill would halve the map; the Profile tab has the same values. */}
      {!isLargeText && (
        <AppPressable
          role="button"
          label={t('profile.label', {chairWidthCm, maxStepCm})}
          onPress={() => navigation.navigate('Tabs', {screen: 'Profile'})}
          className="justify-center px-1.5">
          <View
            className={clsx('rounded-tile px-2 py-1.5', profileTone.className)}>
            <AppText size="caption" weight="bold" color={profileTone.color}>
              {t('profile.summary', {chairWidthCm, maxStepCm})}
            </AppText>
          </View>
        </AppPressable>
      )}
    </View>
  );
}
