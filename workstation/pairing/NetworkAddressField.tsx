import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/app/components/TextField';

import { NETWORK_SERVER_URL } from '../session/session';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';
import { parseNetworkAddress } from './networkAddress';

/** A page opened on the server's own PC cannot know the address under which phones reach it. */
export function NetworkAddressField(): ReactElement {
  const { t } = useTranslation('workstation', { keyPrefix: 'pairing.networkAddress' });
  const dispatch = useWorkstationDispatch();
  const networkServerUrl = useWorkstationSelector((state) => state.settings.networkServerUrl);
  // Null while the field shows the stored address.
  const [draft, setDraft] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const address = draft?.trim() ? parseNetworkAddress(draft, NETWORK_SERVER_URL) : null;

  function changeText(text: string): void {
    const result = parseNetworkAddress(text, NETWORK_SERVER_URL);
    setDraft(text);
    setIsTyping(true);
    dispatch(settingsChanged({ networkServerUrl: 'url' in result ? result.url : null }));
  }

  return (
    <TextField
      label={t('label')}
      error={address && 'problem' in address && !isTyping ? t(address.problem) : undefined}
      placeholder={t('placeholder')}
      autoCapitalize="none"
      value={draft ?? networkServerUrl ?? ''}
      onChangeText={changeText}
      onBlur={() => setIsTyping(false)}
    />
  );
}
