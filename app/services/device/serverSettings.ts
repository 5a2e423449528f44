import type { Services } from '@/types/services';

const DEVELOPMENT_SERVER_PORT = 8000;

/** `metroHostUri` is the `host:port` that serves a development build, and undefined in any other build. */
export function getServerSettings(
  configuredUrl: string | undefined,
  metroHostUri: string | undefined,
): Services['server'] {
  const developmentUrl =
    metroHostUri && `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
  return { defaultUrl: configuredUrl || developmentUrl || null, allowsCleartext: Boolean(metroHostUri) };
}
