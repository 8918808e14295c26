import type {Capture, Mode, Session, Side, Slot} from '../types/records';

export interface Place {
  /** Capture order, from 1. */
  seq: number;
  cardIndex: number;
  /** The card index counted from the session's start number. */
  cardNumber: number;
  side: Side;
}

type CardSide = Pick<Place, 'cardNumber' | 'side'>;
type Numbering = Pick<Session, 'mode' | 'startNumber'>;

export function sidesPerCard(mode: Mode): number {
  return mode === 'frontBack' ? 2 : 1;
}

/** The one place where an index in the slot list becomes a card and a side. */
export function placeAt({mode, startNumber}: Numbering, index: number): Place {
  const seq = index + 1;
  const cardIndex = Math.ceil(seq / sidesPerCard(mode));
  return {
    seq,
    cardIndex,
    cardNumber: startNumber + cardIndex - 1,
    side: index === frontIndexOf(mode, index) ? 'front' : 'back',
  };
}

export function frontIndexOf(mode: Mode, index: number): number {
  return index - (index % sidesPerCard(mode));
}

export function indexOfPlace(
  {mode, startNumber}: Numbering,
  {cardNumber, side}: CardSide,
): number {
  return (
    (cardNumber - startNumber) * sidesPerCard(mode) + (side === 'back' ? 1 : 0)
  );
}

export function describePlace({cardNumber, side}: CardSide): string {
  return `card ${cardNumber}, ${side}`;
}

export function indexOfSlot(slots: Slot[], slotId: string): number {
  return slots.findIndex(slot => slot.id === slotId);
}

export function indexOfCapture(slots: Slot[], captureId: string): number {
  return slots.findIndex(slot => slot.capture?.id === captureId);
}

export function findCapture(slots: Slot[], captureId: string): Capture | null {
  return slots[indexOfCapture(slots, captureId)]?.capture ?? null;
}

export function capturesIn(slots: Slot[]): Capture[] {
  return slots.map(slot => slot.capture).filter(capture => capture !== null);
}

/** Retakes and repairs make this differ from the order of the slots. */
export function inShootingOrder(slots: Slot[]): Capture[] {
  return capturesIn(slots).sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function newestCapture(slots: Slot[]): Capture | null {
  return inShootingOrder(slots).at(-1) ?? null;
}

export function endsOnLoneFront({mode, slots}: Session): boolean {
  return slots.length % sidesPerCard(mode) !== 0;
}
