import { ExportScreen } from '@screens/export/ExportScreen/ExportScreen';
import { PaywallScreen } from '@screens/receipts/PaywallScreen/PaywallScreen';

import type { Screens } from '../types';

export const receiptsScreens: Partial<Screens> = {
  Paywall: PaywallScreen,
  Export: ExportScreen,
};
