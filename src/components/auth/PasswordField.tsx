import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {NEW_PASSWORD_LIMITS} from '@/domain/credentials';

import {IconButton} from '../IconButton';
import {AuthField} from './AuthField';

type Props = {
  label: string;
  autoComplete: 'current-password' | 'new-password';
  onSubmitEditing: () => void;
};

export function PasswordField(props: Props) {
  const {t} = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = props.autoComplete === 'new-password';

  function describeIssue(issueCode: string): string {
    if (issueCode === 'too_big') {
      return t('password.tooLong', NEW_PASSWORD_LIMITS);
    }
    return isNewPassword
      ? t('password.tooShort', NEW_PASSWORD_LIMITS)
      : t('password.missing');
  }

  return (
    <AuthField
      name="password"
      hint={isNewPassword ? t('password.hint', NEW_PASSWORD_LIMITS) : undefined}
      describeIssue={describeIssue}
      secureTextEntry={!isVisible}
      returnKeyType="done"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
          className="mr-1"
        />
      }
      {...props}
    />
  );
}
