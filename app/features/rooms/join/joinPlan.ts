import { parseServerUrl, type ServerUrlProblem } from '@/app/services/api/serverUrl';
import type { Services } from '@/types/services';

export type JoinPlan =
  | { step: 'join' }
  | { step: 'refuse'; problem: ServerUrlProblem }
  /** `isForeignServer`: the link names a server that the user has not chosen. */
  | { step: 'signIn'; serverUrl: string | null; isForeignServer: boolean };

interface JoinContext {
  /** As the link gives it; null for a typed code. */
  linkedServerUrl: string | null;
  accountServerUrl: string | null;
  isSessionExpired: boolean;
  server: Services['server'];
}

/** A code goes only to the account's own server, so any other server needs a sign-in first. */
export function planJoin({
  linkedServerUrl,
  accountServerUrl,
  isSessionExpired,
  server,
}: JoinContext): JoinPlan {
  const linked = linkedServerUrl === null ? null : parseServerUrl(linkedServerUrl, server.allowsCleartext);
  if (linked && 'problem' in linked) return { step: 'refuse', problem: linked.problem };
  const serverUrl = linked?.url ?? accountServerUrl;
  if (accountServerUrl !== null && serverUrl === accountServerUrl && !isSessionExpired)
    return { step: 'join' };
  const isForeignServer = serverUrl !== null && serverUrl !== (accountServerUrl ?? server.defaultUrl);
  return { step: 'signIn', serverUrl, isForeignServer };
}
