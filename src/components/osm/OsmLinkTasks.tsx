import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useEffect} from 'react';

import {deleteStaleOsmLinkAtom} from '@/atoms/osmLink';
import {completeOsmLinkAtom, consumeOsmStateAtom} from '@/atoms/osmRedirect';
import {accountIdAtom} from '@/atoms/session';
import {parseOsmRedirect} from '@/domain/osmLink';
import {useServices} from '@/hooks/useServices';

/**
 * Handles the OAuth deep link on every screen, and deletes the stored link at
 * sign-out. Mount it inside NavigationContainer, after the navigator.
 */
export function OsmLinkTasks() {
  const navigation = useNavigation();
  const store = useStore();
  const {links} = useServices();

  useEffect(() => {
    function handleUrl(url: string | null) {
      const redirect = url && parseOsmRedirect(url);
      if (redirect && store.set(consumeOsmStateAtom, redirect.state)) {
        store.set(completeOsmLinkAtom, redirect);
        navigation.navigate('OsmLink');
      }
    }

    links.getLaunchUrl().then(handleUrl);
    return links.addUrlListener(handleUrl);
  }, [links, navigation, store]);

  useEffect(
    () => store.sub(accountIdAtom, () => store.set(deleteStaleOsmLinkAtom)),
    [store],
  );

  return null;
}
