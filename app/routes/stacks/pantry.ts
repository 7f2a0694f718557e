import { ExpiryEditor } from '@screens/pantry/ExpiryEditor/ExpiryEditor';
import { ExpiryScreen } from '@screens/pantry/ExpiryScreen/ExpiryScreen';
import { ProductEditor } from '@screens/pantry/ProductEditor/ProductEditor';
import { ProductsScreen } from '@screens/pantry/ProductsScreen/ProductsScreen';
import { ScanScreen } from '@screens/pantry/ScanScreen/ScanScreen';
import { ShoppingEditor } from '@screens/pantry/ShoppingEditor/ShoppingEditor';
import { ShoppingScreen } from '@screens/pantry/ShoppingScreen/ShoppingScreen';

import type { Screens } from '../types';

export const pantryScreens: Partial<Screens> = {
  Expiry: ExpiryScreen,
  ExpiryEditor,
  Products: ProductsScreen,
  ProductEditor,
  Scan: ScanScreen,
  Shopping: ShoppingScreen,
  ShoppingEditor,
};
