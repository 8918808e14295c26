export type Side = 'front' | 'back';

/** One side of one practice card. Cards are numbered from 1. */
export interface Face {
  card: number;
  side: Side;
}

/** Moves run in the order asked. Each resolves once the hand is out of view. */
export interface Booth {
  /** Flips the card if its other side lies there, and otherwise swaps it in. */
  lay(card: number, side: Side): Promise<void>;
  takeAway(): Promise<void>;
  /** Shifts and turns the card a little, as when straightening it. */
  nudge(): Promise<void>;
  /** Sweeps the hand through the view, touching nothing. */
  passHand(): Promise<void>;
  /** Shifts the picture for good, by shares of its width and height. */
  bumpMount(dx: number, dy: number): Promise<void>;
  /** As the "Next side" button, with its rest for the shot. */
  nextSide(): Promise<void>;
  /** A JPEG of the card on the mat, in base64. The booth stays as it is. */
  photo(card: number, side: Side): Promise<string>;
}

declare global {
  interface Window {
    booth: Booth;
  }
}
