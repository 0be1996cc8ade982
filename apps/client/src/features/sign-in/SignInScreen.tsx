import { TRIAL_DAYS } from '@iep/domain';
import { Doorway } from './Doorway';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  return (
    <Doorway
      title="Sign in"
      message="Record IEP progress during the lesson, and turn it into reports for parents."
      footnote={`New here? Signing in with a code creates your account and starts a free ${TRIAL_DAYS}-day trial.`}
    >
      <SignInForm />
    </Doorway>
  );
}
