import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { useReferenceImageUri } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import type { RestoreReason } from '@/types/restore';
import type { DeviceRestoreState, RoomDetail, SharedAnchor } from '@/types/room';
import { BENCH_REASONS, isHeadingKnown } from '@/utils/vision/restore/restoreReasons';

import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';
import { ApprovalCard } from './ApprovalCard';

const { approveAnchorProposal, discardAnchorProposal, confirmRestore } = roomsApi.endpoints;

const RESTORE_REASONS: RestoreReason[] = [
  ...BENCH_REASONS,
  'cylinderNotFound',
  'cylinderMoved',
  'lightingChanged',
];

interface ApprovalProps {
  roomId: string;
  savedImageUri: string | undefined;
}

function AnchorProposalCard({
  roomId,
  savedImageUri,
  proposal,
}: ApprovalProps & { proposal: SharedAnchor }): ReactElement {
  const { t } = useTranslation('rooms');
  const format = useFormat();
  const { sendRequest, isPending } = useRequest();
  const { id: calibrationId, quality } = proposal.calibration;
  const proposedImageUri = useReferenceImageUri(calibrationId).data;
  return (
    <ApprovalCard
      title={t('proposal.title', { name: proposal.setBy?.displayName || t('members.unnamed') })}
      message={t('proposal.message', { quality: format.number(quality, 2) })}
      images={[
        { label: t('approval.saved'), uri: savedImageUri },
        { label: t('proposal.proposed'), uri: proposedImageUri },
      ]}
    >
      <Button
        variant="secondary"
        label={t('proposal.decline')}
        disabled={isPending}
        onPress={() => sendRequest(discardAnchorProposal.initiate({ roomId }))}
      />
      <Button
        label={t('proposal.approve')}
        isLoading={isPending}
        onPress={() => sendRequest(approveAnchorProposal.initiate({ roomId, calibrationId }))}
      />
    </ApprovalCard>
  );
}

function RestoreConfirmationCard({
  roomId,
  savedImageUri,
  state,
}: ApprovalProps & { state: DeviceRestoreState }): ReactElement {
  const { t } = useTranslation('rooms');
  const format = useFormat();
  const { sendRequest, isPending } = useRequest();
  const target = { roomId, stateId: state.id };
  const jpegBase64 = roomsApi.useGetRestoreImageQuery(target).currentData?.jpegBase64;
  const reasons = RESTORE_REASONS.filter((reason) => state.reasons.includes(reason));
  const isConfirmable = isHeadingKnown(reasons);
  return (
    <ApprovalCard
      title={t('approval.title', { name: state.user.displayName || t('members.unnamed') })}
      message={[
        ...reasons.map((reason) => t(`approval.reasons.${reason}`)),
        isConfirmable
          ? t('approval.message', { confidence: format.number(state.confidence, 2) })
          : t('approval.headingUnknown'),
      ].join('\n')}
      images={[
        { label: t('approval.saved'), uri: savedImageUri },
        { label: t('approval.now'), uri: jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : undefined },
      ]}
    >
      <Button
        label={t('approval.confirm')}
        disabled={!isConfirmable}
        isLoading={isPending}
        onPress={() => sendRequest(confirmRestore.initiate(target))}
      />
    </ApprovalCard>
  );
}

/** What the room's phones are waiting for from the host. */
export function HostApprovals({ room }: { room: RoomDetail }): ReactElement {
  const savedImageUri = useReferenceImageUri(room.anchor?.calibration.id).data;
  const props = { roomId: room.id, savedImageUri };
  return (
    <>
      {room.anchorProposal && <AnchorProposalCard {...props} proposal={room.anchorProposal} />}
      {room.restoreStates
        .filter(({ result, isAligned }) => result === 'needsReview' && !isAligned)
        .map((state) => (
          <RestoreConfirmationCard key={state.id} {...props} state={state} />
        ))}
    </>
  );
}
