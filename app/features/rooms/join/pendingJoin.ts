/**
 * The code that the user chose to join before signing in. It is not a link parameter, because a link must
 * never join a room without a tap, and not in the store, which a sign-in resets.
 */
let pendingCode: string | null = null;

export function setPendingJoin(code: string): void {
  pendingCode = code;
}

/** True once for the code of the latest `setPendingJoin`. */
export function consumePendingJoin(code: string): boolean {
  const isPending = code === pendingCode;
  pendingCode = null;
  return isPending;
}
