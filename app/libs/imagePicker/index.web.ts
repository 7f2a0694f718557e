import { chooseFiles } from '../chooseFiles.web';
import { type ImagePicker, PHOTO } from './types';

const shrink = async (file: File): Promise<string> => {
  const image = await createImageBitmap(file);
  const longest = Math.max(image.width, image.height);
  const scale = Math.min(PHOTO.longestSide / longest, 1);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.toDataURL('image/jpeg', PHOTO.quality);
};

/** A phone's browser offers its camera in the file chooser. */
export const imagePicker: ImagePicker = {
  sources: ['library'],

  pick: async () => {
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file
      ? shrink(file).then(
          photo => ({ photo }),
          () => ({ problem: 'notAnImage' }),
        )
      : null;
  },
};
