import { createContext } from 'react';

import type { Day } from '@domain/dates/days';

import type { Phone } from './phone';

export const PhoneContext = createContext<Phone | null>(null);

/** The day that the device's calendar shows. */
export const TodayContext = createContext<Day>('');
