import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';

export function AboutSection() {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <ListRow
        icon={Info}
        title={t('about')}
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
