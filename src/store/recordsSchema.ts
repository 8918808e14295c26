import * as z from 'zod';
import {DEFAULT_SETTINGS, DEFAULT_STYLE} from '../rules/defaults';
import type {Records} from '../types/records';

// A field added to a released format needs a default, or older files stop opening.

/** Ids name files and folders, so none may be empty or hold a slash. */
const id = z.string().regex(/^[\w-]+$/);
const mode = z.enum(['front', 'frontBack']);
const naming = z.enum(['letters', 'digits', 'running', 'words']);
const turns = z.literal([0, 1, 2, 3]).default(0);
const point = z.object({x: z.number(), y: z.number()});
const quad = z.tuple([point, point, point, point]);

const cameraSettings = z.object({
  focus: z.number().nullable(),
  exposureBias: z.number(),
  whiteBalance: z.enum([
    'auto',
    'tungsten',
    'fluorescent',
    'daylight',
    'cloudy',
  ]),
  zoom: z.number(),
  torch: z.boolean(),
});

const cropRegion = point.extend({
  w: z.number(),
  h: z.number(),
  ratioLocked: z.boolean(),
});

const style = z.object({
  bgColor: z.string(),
  outputSize: z.number(),
  outputShape: z.enum(['square', 'card']).default(DEFAULT_STYLE.outputShape),
  paddingPct: z.number(),
  watermarkType: z.enum(['none', 'text', 'image']),
  watermarkText: z.string().nullable(),
  watermarkImagePath: z.string().nullable(),
  watermarkPos: z.enum([
    'topLeft',
    'topRight',
    'center',
    'bottomLeft',
    'bottomRight',
  ]),
  watermarkOpacity: z.number(),
  watermarkSizePct: z.number(),
});

const findings = z.object({
  width: z.number(),
  height: z.number(),
  outline: quad.nullable(),
  lookId: z.string(),
});

const capture = z.object({
  id,
  trigger: z.enum(['auto', 'manual', 'import']),
  takenAt: z.string(),
  // They can be worked out again, so they are never worth losing a file for.
  findings: findings.nullable().catch(null),
  corners: quad.nullable().default(null),
  turns,
  broken: z.boolean().default(false),
});

const outputFile = z.object({
  fileName: z.string(),
  imageKey: z.string(),
  cardNumber: z.number(),
  side: z.enum(['front', 'back']),
  edgeStatus: z.enum(['n/a', 'detected', 'fallback']),
});

const session = z.object({
  id,
  name: z.string(),
  mode,
  cropMethod: z.enum(['manual', 'smartEdge']),
  shape: z
    .enum(['standard', 'yugioh', 'topLoader', 'slab'])
    .default('standard'),
  prefix: z.string(),
  naming: naming.default(DEFAULT_SETTINGS.naming),
  startNumber: z.number().default(1),
  status: z.enum(['capturing', 'ready', 'processing', 'processed', 'failed']),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  calibration: cameraSettings.nullable(),
  style,
  crops: z.array(z.object({fromId: z.string(), region: cropRegion})),
  turns: z.object({front: turns, back: turns}).prefault({}),
  slots: z.array(z.object({id, capture: capture.nullable()})),
  output: z.object({id, files: z.array(outputFile)}).nullable(),
  savedImageKeys: z.array(z.string()).default([]),
  exportedSlots: z.number().default(0),
  dismissedSlips: z.array(z.string()).default([]),
});

const settings = z.object({
  motionThreshold: z.number().default(DEFAULT_SETTINGS.motionThreshold),
  stableMs: z.number().default(DEFAULT_SETTINGS.stableMs),
  defaultMode: mode.default(DEFAULT_SETTINGS.defaultMode),
  smartChecks: z.boolean().default(DEFAULT_SETTINGS.smartChecks),
  tones: z.boolean().default(DEFAULT_SETTINGS.tones),
  naming: naming.default(DEFAULT_SETTINGS.naming),
});

export const recordsSchema: z.ZodType<Records> = z.object({
  sessions: z.array(session),
  calibrations: z.array(
    cameraSettings.extend({id, name: z.string(), createdAt: z.iso.datetime()}),
  ),
  presets: z.array(z.object({id, name: z.string(), style})).min(1),
  lastCrop: cropRegion.nullable().default(null),
  retiredNumbers: z
    .array(z.object({prefix: z.string(), lastNumber: z.number()}))
    .default([]),
  settings: settings.prefault({}),
});
