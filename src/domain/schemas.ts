import { z } from 'zod';

import { INPUT_KINDS } from './amplifier';
import { BAND_COUNT, BAND_GAIN } from './settings/definitions';

const MAX_INPUT_COUNT = 8;

const inputSchema = z.object({
  // An id is part of dotted setting keys and of the comma-separated priority list.
  id: z.string().regex(/^[^.,]+$/),
  label: z.string().min(1),
  kind: z.enum(INPUT_KINDS),
});

export const inputsSchema = z
  .array(inputSchema)
  .min(1)
  .max(MAX_INPUT_COUNT)
  .refine((inputs) => new Set(inputs.map(({ id }) => id)).size === inputs.length);

export const eqCurveSchema = z
  .array(z.number().min(BAND_GAIN.min).max(BAND_GAIN.max).multipleOf(BAND_GAIN.step))
  .length(BAND_COUNT);

/** `parseSettings` validates the values, which depend on the inputs. */
export const rawSettingsSchema = z.record(z.string(), z.unknown());
