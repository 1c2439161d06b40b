import {render} from '@testing-library/react-native';

import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {profileAtom} from '@/atoms/profile';
import {createAppStore} from '@/atoms/services';
import {DEFAULT_PROFILE, type Profile} from '@/domain/profile';

import {App} from '../App';
import {createFakeServices, type FakeServices} from './fakeServices';

/** Returns services whose storage holds a completed first launch. */
export function createOnboardedServices(profile: Partial<Profile> = {}) {
  const services = createFakeServices();
  const store = createAppStore(services);
  store.set(hasSeenOnboardingAtom, true);
  store.set(profileAtom, {...DEFAULT_PROFILE, ...profile});
  return services;
}

/** To test a restart, call screen.unmount() and render the same services again. */
export async function renderApp(
  services: FakeServices = createOnboardedServices(),
) {
  await render(<App services={services} />);
  return services;
}
