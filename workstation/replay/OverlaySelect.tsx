import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillSelect } from '../components/PillSelect';
import { useWorkstationDispatch } from '../store/hooks';
import { overlayChosen, sheetChanged } from '../store/viewSlice';
import type { OverlayChoice } from './useOverlay';

const MAX_WIDTH = 150;
const NONE = 'none';
const CHOOSE_RUN = 'chooseRun';

export function OverlaySelect({ overlays, selected }: OverlayChoice): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();

  return (
    <PillSelect
      maxWidth={MAX_WIDTH}
      label={t('overlay.label')}
      options={[
        { value: NONE, label: t('overlay.none') },
        ...overlays.map(({ id, label }) => ({ value: id, label })),
        { value: CHOOSE_RUN, label: t('overlay.chooseRun') },
      ]}
      value={selected?.id ?? NONE}
      onChange={(value) => dispatch(value === CHOOSE_RUN ? sheetChanged('overlayRun') : overlayChosen(value))}
    />
  );
}
