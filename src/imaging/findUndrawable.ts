import type {SkTypeface} from '@shopify/react-native-skia';

/**
 * Skia's `drawText` sets glyphs side by side. The font has these too, but they
 * must be joined, reordered or placed on a neighbour, or they steer the layout.
 */
const NEEDS_SHAPING =
  /[\p{Mark}\p{Control}\p{Format}\p{Script=Devanagari}\u2028\u2029]/u;

/** Each character once, in the order of the text. */
export function findUndrawable(text: string, typeface: SkTypeface): string[] {
  return Array.from(new Set(text)).filter(
    character =>
      NEEDS_SHAPING.test(character) ||
      typeface.getGlyphIDs(character, 1)[0] === 0,
  );
}
