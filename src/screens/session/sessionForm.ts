import * as z from 'zod';
import {nameField, prefixField, startNumberField} from '../../rules/fields';
import type {CardShape} from '../../types/geometry';
import type {CropMethod, Mode, Naming} from '../../types/records';

export const detailsForm = z.object({
  name: nameField,
  prefix: prefixField,
  naming: z.custom<Naming>(),
  startNumber: startNumberField,
});

export const newSessionForm = detailsForm.extend({
  mode: z.custom<Mode>(),
  cropMethod: z.custom<CropMethod>(),
  shape: z.custom<CardShape>(),
  presetId: z.string(),
});

export type TypedDetails = z.input<typeof detailsForm>;
