import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import {useOpenUrl} from '@/hooks/useOpenUrl';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AttributionSection() {
  const {t} = useTranslation('about');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <View>
      <SectionHeading title={t('data.title')} />
      <AppText size="secondary" color="textSecondary" className="mb-1">
        {t('data.explanation')}
      </AppText>
      <ListRow
        role="link"
        icon={MapIcon}
        title={t('data.attribution')}
        subtitle={t('data.license')}
        onPress={() => openUrl(OSM_COPYRIGHT_URL)}
        hasDivider
      />
      <ListRow
        icon={FileText}
        title={t('licenses.link')}
        subtitle={t('licenses.linkHint')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </View>
  );
}
