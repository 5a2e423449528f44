import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getProfileKey } from '@/app/services/api/profileKey';
import type { Account } from '@/types/account';

import { readRecord, writeRecord } from '../session/browserStorage';

const settingsSchema = z.object({
  deviceId: z.string(),
  /** The server keeps only a hash of the token, so this is the only copy that can be shown again. */
  pairing: z
    .object({ workstationId: z.string(), pairingToken: z.string(), tokenIssuedAt: z.string().optional() })
    .nullable(),
  /** The server's address as phones reach it, where it differs from this page's. */
  networkServerUrl: z.string().nullable(),
  followedRoomId: z.string().nullable(),
  /** The task that Class results shows. */
  taskId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

function createDefaultSettings(): Settings {
  return { deviceId: nanoid(), pairing: null, networkServerUrl: null, followedRoomId: null, taskId: null };
}

export function loadSettings(account: Account): Settings {
  return readRecord(`settings.${getProfileKey(account)}`, settingsSchema) ?? createDefaultSettings();
}

export function saveSettings(account: Account, settings: Settings): void {
  writeRecord(`settings.${getProfileKey(account)}`, settings);
}

/** What this browser remembers for one account. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
