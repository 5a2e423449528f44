import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LANGUAGES } from '@/app/i18n/languages';
import { LENGTH_UNITS, VISCOSITY_UNITS } from '@/utils/units/scales';

export const THEMES = ['system', 'light', 'dark'] as const;
export const VIDEO_UPLOAD_POLICIES = ['always', 'wifi', 'manual'] as const;

/** Each field has its own default, so a field that a release adds leaves the stored ones intact. */
export const settingsSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  language: z.enum(LANGUAGES).catch('system'),
  viscosityUnit: z.enum(VISCOSITY_UNITS).catch('Pa·s'),
  lengthUnit: z.enum(LENGTH_UNITS).catch('mm'),
  workstationAddress: z.string().nullable().catch(null),
  videoUploadPolicy: z.enum(VIDEO_UPLOAD_POLICIES).catch('wifi'),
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
