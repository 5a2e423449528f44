import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { createJpegUri } from '@/app/components/camera/jpegUri';
import { useRetainedCamera } from '@/app/components/camera/useRetainedCamera';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { Stack } from '@/app/components/Stack';
import { SwitchRow } from '@/app/components/SwitchRow';
import { Text } from '@/app/components/Text';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import { useCalibrationMesh } from '@/app/features/library/hooks';
import { useRoomAccess } from '@/app/features/rooms/roomHooks';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { getWatchHref } from '@/app/features/setup/runRoutes';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import type { RoomDetail, SharedAnchor } from '@/types/room';
import { isHeadingKnown } from '@/utils/vision/restore/restoreReasons';

import { AnchoredImage } from './AnchoredImage';
import { RestoreChecks } from './RestoreChecks';
import type { RestoreAttempt } from './restoreThunks';
import { SavedImage } from './SavedImage';
import { usePrintBaseSheet } from './usePrintBaseSheet';

interface RestoreResultProps {
  room: RoomDetail;
  anchor: SharedAnchor;
  attempt: RestoreAttempt;
  onRetry(): void;
  onRecalibrate(): void;
  onNewAnchor(): void;
  /** Offered only once this phone is aligned. */
  onContinue(): void;
}

export function RestoreResult(props: RestoreResultProps): ReactElement {
  const { room, anchor, attempt, onRetry, onRecalibrate, onNewAnchor, onContinue } = props;
  const { t } = useTranslation(['restore', 'roomCapture']);
  const { restoreState } = useRoomAccess(room);
  const [confirmRestore, confirmation] = roomsApi.useConfirmRestoreMutation();
  const showErrorToast = useErrorToast();
  const printBaseSheet = usePrintBaseSheet(room);
  const savedMesh = useCalibrationMesh(anchor.calibration.id).data;
  const [isMeshVisible, setIsMeshVisible] = useState(true);
  const liveUri = useMemo(() => createJpegUri(attempt.liveJpeg), [attempt]);
  // The anchor must stay tracked for as long as the host takes to confirm it.
  useRetainedCamera();

  const { outcome } = attempt;
  const mesh = isMeshVisible ? savedMesh : null;
  const isExact = outcome.result === 'exact';
  const isAligned = isExact || restoreState?.resolution === 'hostConfirmed';
  const isHost = room.myRole === 'host';
  const isConfirmable = isHeadingKnown(outcome.reasons);
  const alignment = isExact ? 'exact' : 'confirmed';
  const reasonTexts = outcome.reasons.map((reason) => t(`reasons.${reason}`));
  useAnnouncement(t(isAligned ? `${alignment}.title` : 'review.title'));

  const footer = isAligned ? (
    <Button label={t('setScale')} onPress={onContinue} />
  ) : (
    <>
      {!(isHost && isConfirmable) && (
        <Text variant="caption" color="textMuted" align="center">
          {t(isConfirmable ? 'waitingForHost' : 'headingUnknown')}
        </Text>
      )}
      <ButtonRow>
        {isHost && isConfirmable && restoreState && (
          <Button
            variant="secondary"
            label={t('confirmAsHost')}
            isLoading={confirmation.isLoading}
            onPress={() =>
              confirmRestore({ roomId: room.id, stateId: restoreState.id }).unwrap().catch(showErrorToast)
            }
          />
        )}
        <Button label={t('recalibrate')} onPress={onRecalibrate} />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('title', { room: room.name })} footer={footer}>
      {isAligned ? (
        <Banner tone="success" title={t(`${alignment}.title`)} message={t(`${alignment}.message`)} />
      ) : (
        <Banner
          tone="warning"
          title={t('review.title')}
          message={[...reasonTexts, t('review.blocked')].join('\n')}
        />
      )}
      <Stack direction="row" align="flex-start">
        <Stack flex>
          <SavedImage anchor={anchor} mesh={mesh} />
        </Stack>
        <Stack flex>
          <AnchoredImage
            uri={liveUri}
            view={attempt.liveView}
            params={anchor.conditions.params}
            mesh={mesh}
            label={t('images.now')}
            description={t('images.nowDescription')}
          />
        </Stack>
      </Stack>
      <RestoreChecks outcome={outcome} />
      <ListGroup>
        {savedMesh && (
          <SwitchRow
            title={t('images.showScan')}
            subtitle={t('images.showScanHint')}
            value={isMeshVisible}
            onChange={setIsMeshVisible}
          />
        )}
        <ListRow icon="refresh" title={t('options.retry')} onPress={onRetry} />
        {room.recordingBlock !== 'observer' && (
          <ListRow icon="locate-outline" title={t('roomCapture:room.newAnchor')} onPress={onNewAnchor} />
        )}
        <ListRow
          icon="eye-outline"
          title={t('options.watch')}
          onPress={() => router.replace(getWatchHref(room.id))}
        />
        <ListRow
          icon="print-outline"
          title={t('options.print')}
          subtitle={t('options.printHint')}
          onPress={printBaseSheet}
        />
      </ListGroup>
    </Screen>
  );
}
