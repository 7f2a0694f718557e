import type { ReactNode, ReactElement } from 'react';

type ReviewPartProps = { header: ReactElement };

export const ReviewPart = (_: ReviewPartProps): ReactNode => null;
