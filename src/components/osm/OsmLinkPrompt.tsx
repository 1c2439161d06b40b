import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {useOsmLink} from '@/hooks/useOsmLink';

/** Renders nothing when the account is linked, or linking is unavailable. */
export function OsmLinkPrompt() {
  const {t} = useTranslation('osm');
  const navigation = useNavigation();
  const state = useOsmLink().link?.state;
  if (state !== 'not_linked' && state !== 'revoked') {
    return null;
  }
  return (
    <Card tone="primary" padding="rows">
      <ListRow
        icon={Link}
        color="primary"
        title={t(`prompt.${state}.title`)}
        subtitle={t(`prompt.${state}.message`)}
        onPress={() => navigation.navigate('OsmLink')}
      />
    </Card>
  );
}
