import type { ReactNode } from 'react';

import type { Task } from '@domain/entities/task';

type TaskRowProps = { task: Task };

export const TaskRow = (_: TaskRowProps): ReactNode => null;
