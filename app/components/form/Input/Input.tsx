import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useUnistyles } from 'react-native-unistyles';

import { styles } from './styles';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  invalid?: boolean;
};

/** The white text box, without a label of its own. */
export const Input = ({
  invalid = false,
  style,
  ...rest
}: InputProps): ReactNode => {
  const { theme } = useUnistyles();
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={theme.colors.placeholder}
      selectionColor={theme.colors.accent}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      style={[
        styles.box(invalid),
        styles.text,
        rest.multiline && styles.tall,
        style,
      ]}
      {...rest}
    />
  );
};
