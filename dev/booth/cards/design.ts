import './fonts.css';

/** Cards are drawn in tenths of a millimetre. */
export const CARD = {width: 630, height: 880, radius: 28};

export const GAME = 'FARLIGHT';
export const INK = '#15171f';
export const GOLD = '#e3c079';
export const PAPER = '#f8f1e0';

export const font = (weight: 400 | 700, size: number) =>
  `${weight} ${size}px "Practice Cards"`;

export async function loadCardFonts() {
  await Promise.all([
    document.fonts.load(font(400, 16)),
    document.fonts.load(font(700, 16)),
  ]);
}
