/**
 * Files that this phone produced are addressed by their UUID alone, so that adopting local-only data moves
 * no file. Downloads live under the profile that fetched them.
 */
export const RUNS_DIRECTORY = 'runs';
export const CALIBRATIONS_DIRECTORY = 'calibrations';
export const DOWNLOADS_DIRECTORY = 'downloads';

export function getRunDirectory(runId: string): string {
  return `${RUNS_DIRECTORY}/${runId}`;
}

export function getRunVideoPath(runId: string): string {
  return `${getRunDirectory(runId)}/video.mp4`;
}

export function getCalibrationDirectory(calibrationId: string): string {
  return `${CALIBRATIONS_DIRECTORY}/${calibrationId}`;
}

export function getDownloadDirectory(profileKey: string): string {
  return `${DOWNLOADS_DIRECTORY}/${profileKey}`;
}

export function getJournalPath(profileKey: string): string {
  return `journals/${profileKey}.jsonl`;
}

export function getPendingViewsPath(profileKey: string): string {
  return `pendingViews/${profileKey}.json`;
}

/** Every file and directory that is named after the profile. */
export function listProfilePaths(profileKey: string): string[] {
  return [getDownloadDirectory(profileKey), getJournalPath(profileKey), getPendingViewsPath(profileKey)];
}

export function getReferenceImagePath(calibrationDirectory: string): string {
  return `${calibrationDirectory}/reference.jpg`;
}

export function getMeshPath(calibrationDirectory: string): string {
  return `${calibrationDirectory}/mesh.json`;
}
