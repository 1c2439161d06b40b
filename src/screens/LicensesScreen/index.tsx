import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import licenses from '@/assets/licenses.json';
import {AppText} from '@/components/AppText';
import {BottomSheet} from '@/components/BottomSheet';
import {ListRow} from '@/components/ListRow';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

type LicenseEntry = (typeof licenses)[number];

export function LicensesScreen() {
  const {t} = useTranslation('about');
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry | null>(null);

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('licenses.title')} />}
      isScrollable={false}>
      <FlashList
        data={licenses}
        keyExtractor={entry => entry.name}
        renderItem={({item}) => (
          <View className="px-5">
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setSelectedEntry(item)}
              hasDivider
            />
          </View>
        )}
      />
      {selectedEntry && (
        <BottomSheet
          isVisible
          title={selectedEntry.name}
          onClose={() => setSelectedEntry(null)}>
          <AppText size="secondary" color="textSecondary">
            {selectedEntry.text ||
              t('licenses.noText', {license: selectedEntry.license})}
          </AppText>
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}
