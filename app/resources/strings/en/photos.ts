export const photos = {
  sources: { camera: 'Take a photo', library: 'Choose a photo' },
  add: 'Add a photo',
  numbered: 'Photo {{number}}',
  most: '{{limit}} photos at most. Remove one to add another.',
  open: 'Enlarge the photo',
  remove: 'Remove the photo',
  loading: 'Loading the photo',
  offline: 'Needs connection to show the photo.',
  missing: 'The photo has not arrived from the device that took it.',
  notAnImage: 'That file is not a readable image. Choose a JPEG or PNG photo.',
  tooLarge: 'That image is over 10 MB. Choose a smaller one.',
  notStored:
    'This device could not store the photo. Free some space and try again.',
  cameraDenied:
    'The camera is not allowed. Allow it in settings, or choose a photo.',
  noCamera: 'This device has no camera. Choose a photo instead.',
};
