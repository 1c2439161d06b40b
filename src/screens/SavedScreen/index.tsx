import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {savedPlacesAtom} from '@/atoms/savedPlaces';
import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScreenTitle} from '@/components/ScreenTitle';

import {SavedPlaceRow} from './components/SavedPlaceRow';

export function SavedScreen() {
  const {t} = useTranslation('saved');
  const navigation = useNavigation();
  const savedPlaces = useAtomValue(savedPlacesAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  return (
    <ScreenLayout>
      <ScreenTitle title={t('title')} />
      {savedPlaces.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
          }}
        />
      ) : (
        <>
          <AppText size="secondary" color="textSecondary">
            {t('subtitle', {count: savedPlaces.length})}
          </AppText>
          {isOffline && (
            <Notice
              tone="warning"
              icon={CloudOff}
              message={t('offline')}
              className="mt-3"
            />
          )}
          {savedPlaces.map(savedPlace => (
            <SavedPlaceRow key={savedPlace.id} savedPlace={savedPlace} />
          ))}
        </>
      )}
    </ScreenLayout>
  );
}
