import { createContext } from 'react';

import type { Day } from '@domain/dates/days';

import type { Phone } from './phone';

export const PhoneContext = createContext<Phone | null>(null);

/** The day that the device's calendar shows. */
export const TodayContext = createContext<Day>('');

/** The time, which moves on only as an event starts or ends, so that screens are not redrawn each minute. */
export const NowContext = createContext(Infinity);
