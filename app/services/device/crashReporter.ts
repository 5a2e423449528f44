import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '@/types/services';

const DISABLED_REPORTER: CrashReporter = { reportError: () => {}, setUserId: () => {} };

/** Sends errors with the user's id and the app's version, and nothing at all without `apiKey`. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_REPORTER;
  let userId: string | undefined;

  /** Bugsnag adds a description of the phone and an id of its own, which also stands in for the user's. */
  function removeDeviceData(event: Event): void {
    event.device = {};
    event.clearMetadata('device');
    event.setUser(userId);
  }

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: removeDeviceData,
  });
  return {
    reportError: (error) => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
    setUserId(id) {
      userId = id ?? undefined;
    },
  };
}
