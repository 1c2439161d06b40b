import {useAccountSync} from '@/hooks/useAccountSync';
import {useLiveUpdates} from '@/hooks/useLiveUpdates';
import {useQueueSender} from '@/hooks/useQueueSender';
import {useSavedPlacesSync} from '@/hooks/useSavedPlacesSync';

/** Runs the work that continues on every screen. Mount it inside NavigationContainer. */
export function BackgroundTasks() {
  useAccountSync();
  useLiveUpdates();
  useQueueSender();
  useSavedPlacesSync();
  return null;
}
