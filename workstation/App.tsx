import { type ReactElement, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { createSession, restoreAccount } from './session/session';
import { SignInPage } from './session/SignInPage';
import { DisplayProviders } from './shell/DisplayPreferences';
import { Shell } from './shell/Shell';
import { createStore } from './store/store';

export function App(): ReactElement {
  const [account, setAccount] = useState(restoreAccount);
  // A store lasts for one sign-in, so the next user of a shared PC sees nothing of it.
  const store = useMemo(
    () => account && createStore(createSession(account, () => setAccount(null))),
    [account],
  );

  return (
    <DisplayProviders>
      {store ? (
        <Provider store={store}>
          <Shell />
        </Provider>
      ) : (
        <SignInPage onSignedIn={setAccount} />
      )}
    </DisplayProviders>
  );
}
