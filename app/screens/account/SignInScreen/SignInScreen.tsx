import type { ReactNode } from 'react';

export const SignInScreen = (): ReactNode => null;
