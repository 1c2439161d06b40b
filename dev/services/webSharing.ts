import type {SharingService} from '@/services/types';

export const webSharing: SharingService = {
  shareText: ({message}) => navigator.clipboard.writeText(message),
};
