import { z } from 'zod';

export const settingsSchema = z.object({ autoAdvance: z.boolean(), haptics: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { autoAdvance: true, haptics: true };
