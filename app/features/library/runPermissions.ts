import type { LibraryRun, RunPermissions } from '@/types/library';

/** Mirrors the server's access rules, so that the screens can apply them offline. */
export function getRunPermissions(run: LibraryRun, userId: string | null): RunPermissions {
  const isOwner = run.ownerId === userId;
  const isSolo = run.roomId === null;
  const isAccepted = run.state === 'accepted';
  const isHost = !isSolo && (run.serverDetails?.canReview ?? false);
  return {
    canEdit: isOwner && !isAccepted,
    canReview: (isSolo ? isOwner : isHost) && !isAccepted,
    canDelete: (isOwner && (isSolo || !isAccepted)) || (run.serverDetails?.canDelete ?? false),
    canSubmit: isOwner && isSolo && userId !== null,
    canAttach: isOwner || isHost,
  };
}
