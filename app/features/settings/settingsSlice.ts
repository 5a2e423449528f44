import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Each field has its own default, so a field that a release adds leaves the stored ones intact. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'zh']).catch('system'),
  viscosityUnit: z.enum(['Pa·s', 'mPa·s', 'cP']).catch('Pa·s'),
  lengthUnit: z.enum(['mm', 'cm', 'm']).catch('mm'),
  workstationAddress: z.string().nullable().catch(null),
  videoUploadPolicy: z.enum(['always', 'wifi', 'manual']).catch('wifi'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
