import { renderHook } from '@testing-library/react-native';

import { buildLibraryRun, buildTrack } from '@/test/fakes/runs';

import { useRecomputedAnalysis } from './useRecomputedAnalysis';

const run = buildLibraryRun();
const initialProps = { run, track: buildTrack(), attachments: { references: [], views: [] } };

test('the analysis is recomputed from the track, whatever the run stores', () => {
  const { result } = renderHook(useRecomputedAnalysis, {
    initialProps: { ...initialProps, run: { ...run, analysis: null } },
  });

  expect(result.current).toEqual(run.analysis);
});

test('a change of sync state does not repeat the analysis', () => {
  const { result, rerender } = renderHook(useRecomputedAnalysis, { initialProps });
  const analysis = result.current;

  rerender({ ...initialProps, run: { ...run, syncState: 'uploading' } });

  expect(result.current).toBe(analysis);
});
