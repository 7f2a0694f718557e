import type { ReactNode, ReactElement } from 'react';

type GoalsPartProps = { header: ReactElement };

export const GoalsPart = (_: GoalsPartProps): ReactNode => null;
