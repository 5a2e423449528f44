import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraState } from '@/app/components/camera/CameraProvider';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { useServices } from '@/app/services/ServicesProvider';

import { CameraChip } from './CameraChip';
import { getCrosshairPixel } from './Crosshair';
import { MeshOverlay } from './MeshOverlay';
import { StepLayout, type StepProps } from './StepLayout';
import type { MeshToggle } from './useMeshToggle';
import { usePolling } from './usePolling';

const PLANE_INTERVAL_MS = 400;
const MESH_INTERVAL_MS = 1000;

interface ScanStepProps extends StepProps, PropsWithChildren {
  /** Null hides the toggle, as on a phone without a depth sensor. */
  meshToggle: MeshToggle | null;
  onNext(): void;
}

export function ScanStep({ meshToggle, onNext, children, ...stepProps }: ScanStepProps): ReactElement {
  const { t } = useTranslation(['calibration', 'common']);
  const { spatialSession } = useServices();
  const { imageSize, status } = useCameraState();
  const benchPoint = usePolling(
    async () => imageSize && spatialSession.raycast(getCrosshairPixel(imageSize)),
    PLANE_INTERVAL_MS,
    status === 'running',
  );
  const mesh = usePolling(() => spatialSession.getMesh(), MESH_INTERVAL_MS, meshToggle?.isOn === true);
  const hasBench = benchPoint !== null;

  return (
    <>
      <CameraOverlay>
        {({ viewSize }) => mesh && <MeshOverlay mesh={mesh} viewSize={viewSize} />}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('scan.title')}
        hint={t(hasBench ? 'scan.found' : 'scan.hint')}
        action={{
          label: hasBench ? t('common:actions.next') : t('scan.searching'),
          disabled: !hasBench,
          onPress: onNext,
        }}
      >
        {children}
        {meshToggle && (
          <CameraChip
            label={t('scan.mesh')}
            icon={meshToggle.isOn ? 'checkbox' : 'square-outline'}
            isOn={meshToggle.isOn}
            onPress={() => meshToggle.onChange(!meshToggle.isOn)}
          />
        )}
      </StepLayout>
    </>
  );
}
