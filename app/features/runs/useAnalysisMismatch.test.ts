import { renderHook } from '@testing-library/react-native';

import { buildLibraryRun, buildTrack } from '@/test/fakes/runs';

import { useAnalysisMismatch } from './useAnalysisMismatch';

const { analysis, ...runFields } = buildLibraryRun();
const run = { ...runFields, analysis: null };
const initialProps = { run, track: buildTrack(), attachments: { references: [], views: [] } };

test('a run stored without the result that its track gives is a mismatch', () => {
  const { result } = renderHook(useAnalysisMismatch, { initialProps });

  expect(result.current).toEqual({ recomputed: analysis });
});

test('a change of sync state does not repeat the analysis', () => {
  const { result, rerender } = renderHook(useAnalysisMismatch, { initialProps });
  const mismatch = result.current;

  rerender({ ...initialProps, run: { ...run, syncState: 'uploading' } });

  expect(result.current).toBe(mismatch);
});
