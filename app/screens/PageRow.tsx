import type { ComponentProps, ReactNode } from 'react';

import { CommonActions, useNavigation } from '@react-navigation/native';

import { Row } from '@components';
import type { StackParams } from '@routes/types';

type PageRowProps = ComponentProps<typeof Row> & { to: keyof StackParams };

/** A row of a Group that opens a page. */
export const PageRow = ({ to, ...row }: PageRowProps): ReactNode => {
  const { dispatch } = useNavigation();
  const open = (): void => dispatch(CommonActions.navigate(to));

  return <Row flat chevron onPress={open} {...row} />;
};
