import type {SharingService} from '@/services/types';

export const webSharing: SharingService = {
  shareText: ({message}) => navigator.clipboard.writeText(message),

  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([JSON.stringify(content, null, 2)], {type: 'application/json'}),
    );
    link.click();
  },

  // A download leaves no copy in the page's storage.
  deleteSharedFile: () => Promise.resolve(),
};
