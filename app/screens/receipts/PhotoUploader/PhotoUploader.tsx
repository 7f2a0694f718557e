import type { ReactNode } from 'react';

export const PhotoUploader = (): ReactNode => null;
