import type { components } from './api';

type Schemas = components['schemas'];

export type AiQuestion = Schemas['AiQuestion'];
export type AiQuery = Schemas['AiQueryDetail'];
export type Explanation = Schemas['Explanation'];
export type Citation = Schemas['Citation'];
