import type { IconName } from './Icon';

/** By the word that a category's record holds. A built-in category's word is its name. */
export const CATEGORY_ICONS = {
  tag: 'pricetag-outline',
  groceries: 'basket-outline',
  'eating out': 'restaurant-outline',
  transport: 'train-outline',
  home: 'home-outline',
  utilities: 'flash-outline',
  shopping: 'bag-handle-outline',
  fun: 'ticket-outline',
  health: 'heart-outline',
  travel: 'airplane-outline',
  gifts: 'gift-outline',
  coffee: 'cafe-outline',
  drinks: 'wine-outline',
  car: 'car-outline',
  pets: 'paw-outline',
  children: 'balloon-outline',
  school: 'school-outline',
  books: 'book-outline',
  sport: 'barbell-outline',
  clothes: 'shirt-outline',
  music: 'musical-notes-outline',
  phone: 'phone-portrait-outline',
  work: 'briefcase-outline',
  other: 'ellipsis-horizontal-outline',
} satisfies Record<string, IconName>;

export type CategoryIcon = keyof typeof CATEGORY_ICONS;
