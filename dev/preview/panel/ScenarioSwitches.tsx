import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { SwitchRow } from '@/app/components/SwitchRow';

import { getScenario, updateScenario, type Scenario } from '../scenario';

const CHOICES = [
  { field: 'arAvailability', label: 'AR', values: ['supported', 'needsInstall', 'unsupported'] },
  { field: 'cameraPermission', label: 'Camera', values: ['granted', 'undetermined', 'blocked'] },
  {
    field: 'trackingState',
    label: 'Tracking',
    values: ['normal', 'excessiveMotion', 'insufficientFeatures', 'insufficientLight'],
  },
  { field: 'viewpoint', label: 'Viewpoint', values: ['first', 'second'] },
  { field: 'detector', label: 'Detector', values: ['real', 'exactPoints', 'sixPoints', 'noBall'] },
] as const;

const SWITCHES = [
  { field: 'hasDepthSensor', label: 'Depth sensor' },
  { field: 'isLightingChanged', label: 'Lighting changed' },
  { field: 'isTubeCovered', label: 'Tube partly covered' },
  { field: 'isInterrupted', label: 'Incoming call' },
  { field: 'isStorageFull', label: 'Storage full' },
] as const;

export function ScenarioSwitches(): ReactElement {
  const [scenario, setScenario] = useState(getScenario);

  function applyChanges(changes: Partial<Scenario>): void {
    updateScenario(changes);
    setScenario(getScenario());
  }

  return (
    <ListGroup>
      {CHOICES.map(({ field, label, values }) => (
        <SelectRow
          key={field}
          label={label}
          options={values.map((value) => ({ value, label: value }))}
          value={scenario[field]}
          onChange={(value) => applyChanges({ [field]: value })}
        />
      ))}
      {SWITCHES.map(({ field, label }) => (
        <SwitchRow
          key={field}
          title={label}
          value={scenario[field]}
          onChange={(value) => applyChanges({ [field]: value })}
        />
      ))}
    </ListGroup>
  );
}
