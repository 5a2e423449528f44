import type { UnknownAction } from '@reduxjs/toolkit';
import { sort } from 'd3-array';

import { baseApi } from '@/app/services/api/baseApi';
import { unwrap } from '@/app/services/api/client';

import type { Schemas } from '../store/serverApi';
import { settingsChanged } from '../store/settingsSlice';
import type { WorkstationThunk } from '../store/store';
import { signOutStarted } from '../store/viewSlice';

const WORKSTATION_NAME = 'Viscope workstation';

function createPairingAction({
  id,
  pairingToken,
  tokenIssuedAt,
}: Schemas['WorkstationPairing']): UnknownAction {
  return settingsChanged({ pairing: { workstationId: id, pairingToken, tokenIssuedAt } });
}

/** A query rather than a mutation, so that two panels on screen share one request. */
export const pairingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createPairing: build.query<Schemas['WorkstationPairing'], void>({
      query: () => (client) => client.POST('/workstations', { body: { name: WORKSTATION_NAME } }),
      onQueryStarted: (_argument, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(createPairingAction(data)),
          // The panel shows the query's error.
          () => undefined,
        ),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Issues a new token for `workstationId`; the server disconnects the phones that use the old one. */
export function renewPairing(workstationId: string): WorkstationThunk<Promise<void>> {
  return async (dispatch, _getState, { session: { client } }) => {
    const params = { path: { workstationId } };
    dispatch(
      createPairingAction(
        await unwrap(client.POST('/workstations/{workstationId}/pairing-token', { params })),
      ),
    );
  };
}

/** For an account at its limit of workstations, which browsers that were never signed out use up. */
export function takeOverOldestPairing(): WorkstationThunk<Promise<void>> {
  return async (dispatch, _getState, { session: { client } }) => {
    const workstations = await unwrap(client.GET('/workstations'));
    const [oldest] = sort(workstations, ({ tokenIssuedAt }) => Date.parse(tokenIssuedAt));
    await dispatch(renewPairing(oldest.id));
  };
}

/** Removes the workstation with its address and the runs sent to it, then ends the session. */
export function signOut(): WorkstationThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    dispatch(signOutStarted());
    const workstationId = getState().settings.pairing?.workstationId;
    if (workstationId) {
      // Without a connection the pairing stays, and is used again at this account's next sign-in here.
      await session.client
        .DELETE('/workstations/{workstationId}', { params: { path: { workstationId } } })
        .then(
          () => dispatch(settingsChanged({ pairing: null })),
          () => null,
        );
    }
    await session.signOut();
  };
}
