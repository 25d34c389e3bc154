import type { PhotoPicker } from '../../src/services/images';

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? URL.createObjectURL(file) : null);
      };
      input.click();
    }),
};
