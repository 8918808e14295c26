import * as z from 'zod';
import {
  cleanText,
  colorField,
  outputSizeField,
  watermarkTextField,
} from '../../rules/fields';
import {watermarkTextProblem} from '../../services/library/styles';
import type {Style} from '../../types/recipe';

const fields = z.object({
  bgColor: colorField,
  outputSize: outputSizeField,
  outputShape: z.custom<Style['outputShape']>(),
  paddingPct: z.number(),
  watermarkType: z.custom<Style['watermarkType']>(),
  watermarkText: z.string().transform(typed => cleanText(typed) || null),
  watermarkImagePath: z.string().nullable(),
  watermarkPos: z.custom<Style['watermarkPos']>(),
  watermarkOpacity: z.number(),
  watermarkSizePct: z.number(),
});

export type TypedStyle = z.input<typeof fields>;

async function textProblem(text: string): Promise<string | null> {
  const {error} = watermarkTextField.safeParse(text);
  return error ? error.issues[0].message : watermarkTextProblem(text);
}

export const styleForm = fields.superRefine(async (style, context) => {
  if (style.watermarkType === 'image' && !style.watermarkImagePath) {
    context.addIssue({
      code: 'custom',
      path: ['watermarkImagePath'],
      message: 'Choose an image.',
    });
  }
  const message =
    style.watermarkType === 'text' &&
    (await textProblem(style.watermarkText ?? ''));
  if (message) {
    context.addIssue({code: 'custom', path: ['watermarkText'], message});
  }
});

export function asTyped(style: Style): TypedStyle {
  return {
    ...style,
    outputSize: String(style.outputSize),
    watermarkText: style.watermarkText ?? '',
  };
}

/** The style to show while typing: a watermark that is not ready is left off. */
export async function drawableStyle(
  typed: TypedStyle,
): Promise<Style | undefined> {
  const {data} = await styleForm.safeParseAsync(typed);
  return data ?? fields.safeParse({...typed, watermarkType: 'none'}).data;
}
