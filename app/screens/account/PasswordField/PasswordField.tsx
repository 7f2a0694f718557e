import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type ControlProps, Field, IconButton, Input } from '@components';
import { MIN_PASSWORD_LENGTH } from '@domain/accounts/credentials';

import { styles } from './styles';

type PasswordFieldProps = ControlProps<string> & {
  /** A password being chosen, not one being recalled. */
  isNew?: boolean;
  ref?: Ref<TextInput>;
  onSubmit: () => void;
};

export const PasswordField = ({
  label,
  value,
  error,
  onChange,
  isNew = false,
  ref,
  onSubmit,
}: PasswordFieldProps): ReactNode => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const hint = t('account.passwordHint', { count: MIN_PASSWORD_LENGTH });

  return (
    <Field label={label} error={error} hint={isNew ? hint : undefined}>
      <View>
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          invalid={Boolean(error)}
          secureTextEntry={!isShown}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          style={styles.input}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
        <View style={styles.eye}>
          <IconButton
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setIsShown(!isShown)}
          />
        </View>
      </View>
    </Field>
  );
};
