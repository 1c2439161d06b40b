import {useTranslation} from 'react-i18next';

import {AuthField} from './AuthField';

type Props = {returnKeyType: 'next' | 'send'; onSubmitEditing: () => void};

export function EmailField(props: Props) {
  const {t} = useTranslation('auth');
  return (
    <AuthField
      name="email"
      label={t('email.label')}
      describeIssue={() => t('email.invalid')}
      inputMode="email"
      // Password managers pair a password with the `username` field.
      autoComplete="username"
      {...props}
    />
  );
}
