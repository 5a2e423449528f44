import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReferenceImageUri } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import type { TriangleMesh } from '@/types/geometry';
import type { SharedAnchor } from '@/types/room';

import { AnchoredImage } from './AnchoredImage';

export function SavedImage({
  anchor,
  mesh,
}: {
  anchor: SharedAnchor;
  mesh?: TriangleMesh | null;
}): ReactElement {
  const { t } = useTranslation('restore');
  const format = useFormat();
  const { calibration, conditions } = anchor;
  const { data: uri, error } = useReferenceImageUri(calibration.id);
  return (
    <AnchoredImage
      uri={uri}
      view={calibration.referenceView}
      params={conditions.params}
      mesh={mesh}
      label={
        error
          ? t('images.notLoaded')
          : t('images.saved', { date: format.relativeDate(calibration.createdAt) })
      }
      description={t('images.savedDescription')}
    />
  );
}
