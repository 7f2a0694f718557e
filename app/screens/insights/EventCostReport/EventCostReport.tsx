import type { ReactNode } from 'react';

import type { LifeEvent } from '@domain/entities/event';

type EventCostReportProps = { event: LifeEvent };

export const EventCostReport = (_: EventCostReportProps): ReactNode => null;
