import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlannedRoute} from '@/atoms/lastRoute';
import {isDefaultProfileAtom} from '@/atoms/profile';
import {AppText} from '@/components/AppText';

export function RouteFootnotes({plannedRoute}: {plannedRoute: PlannedRoute}) {
  const {t} = useTranslation(['route', 'fit']);
  const isDefaultProfile = useAtomValue(isDefaultProfileAtom);
  const {route, limits} = plannedRoute;
  return (
    <View>
      {route.unknownKerbCount === 0 && (
        <AppText size="caption" color="textSecondary">
          {t('noUnknownKerbs')}
        </AppText>
      )}
      <AppText
        size="caption"
        color={isDefaultProfile ? 'unknown' : 'textSecondary'}>
        {t(isDefaultProfile ? 'fit:defaultProfile.body' : 'limits', limits)}
      </AppText>
    </View>
  );
}
