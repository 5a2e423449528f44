import { z } from 'zod';

/** The server's limit for the name of a room, task, class or school. */
export const MAX_NAME_LENGTH = 100;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
