import { type ReactElement, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import { UiProviders } from '@/app/components/UiProviders';
import { DEFAULT_UNITS } from '@/utils/units/scales';

import { createSession, loadAccount } from './session/session';
import { SignInPage } from './session/SignInPage';
import { Shell } from './shell/Shell';
import { createStore } from './store/store';

export function App(): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [account, setAccount] = useState(loadAccount);
  // A store lasts for one sign-in, so the next user of a shared PC sees nothing of it.
  const store = useMemo(
    () => account && createStore(createSession(account, () => setAccount(null))),
    [account],
  );

  return (
    <UiProviders scheme={scheme} units={DEFAULT_UNITS}>
      {store ? (
        <Provider store={store}>
          <Shell />
        </Provider>
      ) : (
        <SignInPage onSignedIn={setAccount} />
      )}
    </UiProviders>
  );
}
