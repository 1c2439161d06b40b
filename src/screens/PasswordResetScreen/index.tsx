import {useState} from 'react';

import type {ScreenProps} from '@/navigation/routeParams';

import {CodeStep} from './sections/CodeStep';
import {EmailStep} from './sections/EmailStep';

export function PasswordResetScreen({route}: ScreenProps<'PasswordReset'>) {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function openCodeStep(submittedEmail: string) {
    setEmail(submittedEmail);
    setStep('code');
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeRequested={openCodeStep} />
  ) : (
    <CodeStep email={email} onBack={() => setStep('email')} />
  );
}
