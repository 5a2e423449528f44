import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import type { Units } from '@/types/preferences';
import { DEFAULT_UNITS } from '@/utils/units/scales';

const UnitsContext = createContext(DEFAULT_UNITS);

export function UnitsProvider({ units, children }: PropsWithChildren<{ units: Units }>): ReactElement {
  return <UnitsContext value={units}>{children}</UnitsContext>;
}

export function useUnits(): Units {
  return useContext(UnitsContext);
}
