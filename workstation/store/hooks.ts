import { useDispatch, useSelector } from 'react-redux';

import type { Session } from '../session/session';
import type { RootState, WorkstationDispatch } from './store';

export const useWorkstationDispatch = useDispatch.withTypes<WorkstationDispatch>();
export const useWorkstationSelector = useSelector.withTypes<RootState>();

export function useSession(): Session {
  return useWorkstationDispatch()((_dispatch, _getState, { session }) => session);
}
