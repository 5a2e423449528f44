import { Asset } from 'expo-asset';

import firstClip from '@/dev/clips/castor-handheld.clip.json';
import secondClip from '@/dev/clips/castor-second-view.clip.json';
import type { Clip } from '@/dev/clips/clip';

/** One drop, filmed by two phones that each have their own world frame. */
const SOURCES = {
  first: { clip: firstClip, videoModule: require('../../clips/castor-handheld.mp4') },
  second: { clip: secondClip, videoModule: require('../../clips/castor-second-view.mp4') },
};

export interface ReplayClip {
  clip: Clip;
  video: Uint8Array;
}

export async function loadReplayClip(viewpoint: keyof typeof SOURCES): Promise<ReplayClip> {
  const { clip, videoModule } = SOURCES[viewpoint];
  const response = await fetch(Asset.fromModule(videoModule).uri);
  if (!response.ok) throw new Error(`Fetching ${clip.video} returned status ${response.status}.`);
  return { clip, video: new Uint8Array(await response.arrayBuffer()) };
}
