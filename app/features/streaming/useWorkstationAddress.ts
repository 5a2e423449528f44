import { useMemo } from 'react';

import { selectSettings } from '@/app/features/settings/settingsSlice';
import { useAppSelector } from '@/app/store/hooks';
import type { PairingAddress } from '@/utils/formats/pairingAddress';

import { parseWorkstationAddress } from './workstationAddress';

/** Null while this phone is not paired. */
export function useWorkstationAddress(): PairingAddress | null {
  const text = useAppSelector((state) => selectSettings(state).workstationAddress);
  return useMemo(() => {
    const address = parseWorkstationAddress(text ?? '');
    return 'problem' in address ? null : address;
  }, [text]);
}
