import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { useRepeatDrop } from '@/app/features/capture/useDropAnother';
import { IconTile } from '@/app/features/rooms/IconTile';
import { useFormat } from '@/app/i18n/useFormat';

export function RepeatDropCard(): ReactElement | null {
  const { t } = useTranslation('home');
  const format = useFormat();
  const repeat = useRepeatDrop();
  if (!repeat) return null;
  const conditions = `${format.liquidName(repeat.conditions)} · ${format.ball(repeat.conditions.params)}`;
  const calibrationStatus = t(repeat.isBaseLocated ? 'repeatDrop.calibrated' : 'repeatDrop.needsCalibration');
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="repeat" />}
        title={t('repeatDrop.title')}
        subtitle={`${conditions}\n${calibrationStatus}`}
        onPress={repeat.start}
      />
    </ListGroup>
  );
}
