import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReferenceImageUri } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import type { TriangleMesh } from '@/types/geometry';
import type { SharedAnchor } from '@/types/room';

import { AnchoredImage } from './AnchoredImage';

interface SavedImageProps {
  anchor: SharedAnchor;
  mesh?: TriangleMesh | null;
  isInset?: boolean;
}

export function SavedImage({ anchor, mesh, isInset }: SavedImageProps): ReactElement {
  const { t } = useTranslation('restore');
  const format = useFormat();
  const { calibration, conditions } = anchor;
  const { data: uri, error } = useReferenceImageUri(calibration.id);
  const label = isInset
    ? t('images.savedShort')
    : t('images.saved', { date: format.relativeDate(calibration.createdAt) });
  return (
    <AnchoredImage
      uri={uri}
      view={calibration.referenceView}
      params={conditions.params}
      mesh={mesh}
      isInset={isInset}
      label={error ? t('images.notLoaded') : label}
      description={t('images.savedDescription')}
    />
  );
}
