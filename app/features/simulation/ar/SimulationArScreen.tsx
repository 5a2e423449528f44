import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '@/app/components/camera/CameraGate';

import { ArView } from './ArView';
import { OrbitView } from './OrbitView';

export function SimulationArScreen(): ReactElement {
  const { t } = useTranslation('simulation');
  const [mode, setMode] = useState<'ar' | 'orbit'>('ar');
  const showOrbit = (): void => setMode('orbit');

  if (mode === 'orbit') return <OrbitView onShowAr={() => setMode('ar')} />;
  return (
    <CameraGate fallback={<OrbitView />} alternative={{ label: t('ar.showOrbit'), onPress: showOrbit }}>
      <ArView onShowOrbit={showOrbit} />
    </CameraGate>
  );
}
