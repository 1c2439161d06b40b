import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';

import {accountAtom, expiredAccountAtom} from '@/atoms/session';
import {ListRow} from '@/components/ListRow';
import {useOsmLink} from '@/hooks/useOsmLink';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

export function OsmLinkRow() {
  const {t} = useTranslation('osm');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const account = useAtomValue(accountAtom);
  const expiredAccount = useAtomValue(expiredAccountAtom);
  const {link} = useOsmLink();
  const state = account || expiredAccount ? link?.state : 'not_linked';
  return (
    <ListRow
      hasDivider
      icon={Link}
      title={t('title')}
      value={state && t(`state.${state}`)}
      onPress={() =>
        requireSignIn('osmLink', () => navigation.navigate('OsmLink'))
      }
    />
  );
}
