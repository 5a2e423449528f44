import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { navigateBack } from '../ScreenHeader';

export function CameraCloseButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton variant="camera" icon="close" label={t('actions.close')} onPress={navigateBack} />;
}
