import { NameForm } from '@/parts/account/NameForm';
import { Doorway } from '@/parts/Doorway';

export function WelcomeScreen() {
  return (
    <Doorway title="Welcome" message="Your team and the reports you make will show this name.">
      <NameForm saveLabel="Continue" />
    </Doorway>
  );
}
