import type {PhotoPicker} from '@/services/media';

function pickPhotos(maxCount: number): Promise<string[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.hidden = true;

    function resolveSelection() {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      input.remove();
      resolve(files.map(file => URL.createObjectURL(file)));
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    // A detached input can be garbage collected while its dialog is open.
    document.body.append(input);
    input.click();
  });
}

export const webPhotoPicker: PhotoPicker = {
  pickPhotos,
  takePhoto: async () => (await pickPhotos(1))[0] ?? null,
};
