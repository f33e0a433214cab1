// Signs the app in as one of the dev server's test users.

import type { Schemas } from '../../src/services/schemas';
import { fetchJson, type TestLogin } from '../devApi';
import { tokenStore } from '../phone/browserServices';
import { ActionButton, Card } from './controls';

interface SignInCardProps {
  logins: TestLogin[];
  onSignedIn: () => void;
}

export function SignInCard({ logins, onSignedIn }: SignInCardProps) {
  const signIn = async ({ email, password }: TestLogin) => {
    const { accessToken, refreshToken } = await fetchJson<Schemas['Session']>(
      '/auth/login',
      { body: { email, password } }
    );
    localStorage.clear();
    await tokenStore.setTokens({ accessToken, refreshToken });
    onSignedIn();
  };

  return (
    <Card title="Sign in as" hint={`The password is ${logins[0]?.password}.`}>
      <div className="buttons">
        {logins.map(login => (
          <ActionButton key={login.email} onPress={() => signIn(login)}>
            {login.email}
          </ActionButton>
        ))}
      </div>
    </Card>
  );
}
