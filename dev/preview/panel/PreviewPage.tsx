import { type ReactElement, useReducer } from 'react';
import { createCredentials } from '../../../src/services/credentials';
import { TOKEN_KEY } from '../../adapters/memoryStorage';
import DemoAccountList from './DemoAccountList';
import { createTokens } from './devApi';
import SignInCodeList from './SignInCodeList';
import SwitchField from './SwitchField';

export default function PreviewPage(): ReactElement {
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);

  async function signIn(identifier: string): Promise<void> {
    const credentials = createCredentials(await createTokens(identifier));
    sessionStorage.setItem(TOKEN_KEY, JSON.stringify(credentials));
    restartApp();
  }

  function clearAppData(): void {
    sessionStorage.clear();
    location.reload();
  }

  return (
    <main>
      <iframe key={launchCount} title="Yuito app" src="./" />
      <aside>
        <h1>Yuito</h1>
        <p>
          Each browser tab is a separate phone. Open a second one to be another
          member.
        </p>

        <h2>Sign in as</h2>
        <DemoAccountList onSelect={signIn} />

        <h2>Latest sign-in codes</h2>
        <SignInCodeList />

        <h2>Device</h2>
        <SwitchField name="offline" label="Offline" />
        <SwitchField name="imagesDenied" label="Deny camera and photos" />
        <SwitchField name="notificationsDenied" label="Deny notifications" />
        <div className="actions">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={clearAppData}>Clear app data</button>
        </div>
      </aside>
    </main>
  );
}
