import { z } from 'zod';

import type { Analysis } from '@/types/analysis';
import type { ScaleMarks } from '@/types/calibration';
import type { Conditions } from '@/types/parameters';
import type { Observation, Run, RunTrack } from '@/types/run';
import { instrumentUncertaintiesSchema } from '@/utils/analysis/instrumentUncertainties';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';

/** The limits are those of the server, so that an imported run can be uploaded. */
const MAX_SAMPLE_COUNT = 100_000;
const MAX_VIEW_OBSERVATION_COUNT = 10_000;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_SOURCE_LENGTH = 255;

/** A schema drops the fields that it does not name; this makes a field added to `Type` a compile error here. */
type ShapeOf<Type> = Record<keyof Type, z.ZodType>;

/** What ties a run to one account, room or device. */
type LocalField = 'id' | 'ownerId' | 'roomId' | 'calibrationId' | 'video' | 'revision';

const positiveSchema = z.number().positive();
const nonNegativeSchema = z.number().min(0);
const confidenceSchema = z.number().min(0).max(1);
const instantSchema = z.iso.datetime({ offset: true });
const pixelSchema = z.object({ x: z.number(), y: z.number() });
const vectorSchema = pixelSchema.extend({ z: z.number() });

const cameraViewSchema = z.object({
  pose: z.object({ position: vectorSchema, orientation: vectorSchema.extend({ w: z.number() }) }),
  intrinsics: z.object({ fx: positiveSchema, fy: positiveSchema, cx: z.number(), cy: z.number() }),
});
const cameraSampleSchema = cameraViewSchema.extend({ tMs: z.number() });
const handlesSchema = z.object({ topPixel: pixelSchema, bottomPixel: pixelSchema });
const observationSchema = z.object({
  ...cameraSampleSchema.shape,
  pixel: pixelSchema,
  confidence: confidenceSchema,
  handles: handlesSchema.nullish(),
} satisfies ShapeOf<Observation>);
const scaleMarksSchema = z.object({
  ...cameraViewSchema.shape,
  ...handlesSchema.shape,
  imageSize: z.object({ width: positiveSchema, height: positiveSchema }),
} satisfies ShapeOf<ScaleMarks>);
const eventsSchema = z
  .array(
    z.object({
      tMs: z.number(),
      kind: z.enum(['enterLiquid', 'trackingLost', 'trackingRegained', 'bottom', 'stop']),
    }),
  )
  .max(2000);

const uncertaintySchema = z.object({
  vTerminal: nonNegativeSchema,
  viscosityPaS: nonNegativeSchema,
  dragCorrectedViscosityPaS: nonNegativeSchema.nullable(),
  reynolds: nonNegativeSchema,
  contributions: z.array(
    z.object({
      source: z.enum([
        'ballDiameter',
        'cylinderDiameter',
        'ballDensity',
        'liquidDensity',
        'gravity',
        'velocityFit',
        'velocityScale',
        'axisOffset',
      ]),
      relativeUncertainty: nonNegativeSchema,
    }),
  ),
});

const analysisSchema = z.object({
  windowStartMs: z.number(),
  windowEndMs: z.number(),
  pointCount: z.int().min(0),
  residualRmsM: nonNegativeSchema,
  vTerminal: positiveSchema,
  viscosityPaS: positiveSchema,
  reynolds: nonNegativeSchema,
  wallCorrection: z.number().min(1),
  dragFactor: positiveSchema.nullable(),
  dragCorrectedViscosityPaS: positiveSchema.nullable(),
  uncertainty: uncertaintySchema.nullable(),
  warnings: z.array(
    z.enum(['stokesAssumptionWeak', 'wallEffectLarge', 'speedDrift', 'windowNotSteady', 'ballOffAxis']),
  ),
} satisfies ShapeOf<Analysis>);

const editedValueSchema = z.union([z.number(), z.string().max(200), z.null()]);

const runSchema = conditionsSchema
  .safeExtend({
    displayCode: z.string().regex(/^[0-9A-Za-z-]{1,12}$/),
    source: z.enum(['tracked', 'manual', 'importedTable', 'importedVideo']),
    state: z.enum(['recorded', 'analysed', 'accepted', 'rejected']),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    notes: z.string().max(MAX_NOTES_LENGTH),
    scaleMarks: scaleMarksSchema.nullable(),
    events: eventsSchema,
    manualTiming: z.object({ start: observationSchema, end: observationSchema }).nullable(),
    window: z.object({ startMs: z.number(), endMs: z.number() }).nullable(),
    instrumentUncertainties: instrumentUncertaintiesSchema,
    leadingResult: z.enum(['ladenburg', 'dragCorrected']),
    analysis: analysisSchema.nullable(),
    parameterEdits: z
      .array(
        z.object({
          editedAt: instantSchema,
          field: z.string().max(200),
          previousValue: editedValueSchema,
          value: editedValueSchema,
        }),
      )
      .max(1000),
    reviewComment: z.string().max(2000).nullable(),
  } satisfies ShapeOf<Omit<Run, keyof Conditions | LocalField>>)
  .refine(({ state, analysis }) => (state === 'recorded') === (analysis === null), { path: ['state'] });

export const referenceValuesSchema = z.object({
  vTerminal: positiveSchema,
  viscosityPaS: positiveSchema,
  reynolds: positiveSchema,
  trajectory: z
    .array(z.object({ tMs: z.number(), z: z.number() }))
    .max(MAX_SAMPLE_COUNT)
    .refine((samples) =>
      samples.every((sample, index) => index === 0 || sample.tMs > samples[index - 1].tMs),
    ),
});

export const bundleEntrySchema = z.object({
  run: runSchema,
  track: z.object({
    points: z
      .array(vectorSchema.extend({ tMs: z.number(), confidence: confidenceSchema }))
      .max(MAX_SAMPLE_COUNT),
    observations: z.array(observationSchema).max(MAX_SAMPLE_COUNT),
    cameraPath: z.array(cameraSampleSchema).max(MAX_SAMPLE_COUNT),
  } satisfies ShapeOf<RunTrack>),
  attachments: z.object({
    references: z.array(
      referenceValuesSchema.extend({
        kind: z.enum(['builtIn', 'imported']),
        source: z.string().max(MAX_SOURCE_LENGTH),
      }),
    ),
    views: z.array(
      z.object({
        scaleMarks: scaleMarksSchema,
        observations: z.array(observationSchema).max(MAX_VIEW_OBSERVATION_COUNT),
        events: eventsSchema,
      }),
    ),
  }),
});

export type BundleEntry = z.infer<typeof bundleEntrySchema>;
