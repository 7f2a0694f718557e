import sharp from 'sharp';

export const aBlankImage = (width = 40, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const upload = (user, bytes, query = '', field = 'file') => {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.call('POST', `/media${query}`, form);
};
