import type { dataExport as english } from '../en/dataExport';

export const dataExport: typeof english = {};
