import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/app/components/Button';
import { CodeScanner } from '@/app/components/camera/CodeScanner';
import { FormTextField } from '@/app/components/FormFields';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { updateSettings } from '@/app/features/settings/updateSettings';
import type { ServerUrlProblem } from '@/app/services/api/serverUrl';
import { useAction } from '@/app/store/useAction';
import { formatPairingAddress, parsePairingAddress } from '@/utils/formats/pairingAddress';

import { fetchWorkstationStatus } from './pairingRequests';
import { workstationAddressSchema } from './workstationAddress';

type AddressProblem = ServerUrlProblem | 'unreachable' | 'revoked';

const formSchema = z.object({ address: workstationAddressSchema });

/** Takes a scanned or typed address, and stores it once its server has accepted the token. */
export function PairingForm(): ReactElement {
  const { t } = useTranslation('streaming', { keyPrefix: 'pairing' });
  const { runThunk } = useAction();
  const { control, formState, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitAddress = handleSubmit(async ({ address }) => {
    const status = await fetchWorkstationStatus(address);
    if (status === 'unreachable' || status === 'revoked') return setError('address', { message: status });
    if (await runThunk(updateSettings({ workstationAddress: formatPairingAddress(address) }))) reset();
  });

  return (
    <>
      <CodeScanner
        parseCode={parsePairingAddress}
        otherCodeMessage={t('otherCode')}
        onScan={(address) => {
          setValue('address', formatPairingAddress(address));
          void submitAddress();
        }}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitAddress()}
        translateError={(problem) => t(`problems.${problem as AddressProblem}`)}
      />
      <Button label={t('submit')} isLoading={formState.isSubmitting} onPress={submitAddress} />
    </>
  );
}
