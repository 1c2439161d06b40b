import {useQueueSender} from '@/hooks/useQueueSender';

/** Runs the work that continues on every screen. */
export function BackgroundTasks() {
  useQueueSender();
  return null;
}
