import type { ReactNode, ReactElement } from 'react';

type TimelinePartProps = { header: ReactElement };

export const TimelinePart = (_: TimelinePartProps): ReactNode => null;
