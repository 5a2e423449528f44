import { z } from 'zod';

import { definePersistedRecord } from '@/app/store/persistedRecord';

export const hasSeenGuideRecord = definePersistedRecord({
  name: 'hasSeenGuide',
  version: 1,
  scope: 'device',
  schema: z.boolean(),
});
