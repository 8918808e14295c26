import type {Capture, Mode, Slot} from '../types/records';
import {newId} from './ids';
import {frontIndexOf, sidesPerCard} from './places';

export interface SlotEdit {
  slots: Slot[];
  /** Reverses this edit alone, in a list whose end may have changed since. */
  revert(later: Slot[]): Slot[];
}

export function slotFor(capture: Capture | null): Slot {
  return {id: capture?.id ?? newId(), capture};
}

function paddedTo(slots: Slot[], length: number): Slot[] {
  const missing = Math.max(0, length - slots.length);
  return [...slots, ...Array.from({length: missing}, () => slotFor(null))];
}

function insertedAt(slots: Slot[], index: number, added: Slot[]): Slot[] {
  const before = paddedTo(slots.slice(0, index), index);
  return [...before, ...added, ...slots.slice(index)];
}

export function withoutEmptyEnd(slots: Slot[]): Slot[] {
  return slots.slice(0, slots.findLastIndex(slot => slot.capture) + 1);
}

/** Leaves a lone front's back empty, so that the next photo is a front. */
export function withWholeCards(slots: Slot[], mode: Mode): Slot[] {
  return paddedTo(slots, slots.length + (slots.length % sidesPerCard(mode)));
}

function removeRun(slots: Slot[], index: number, count: number): SlotEdit {
  const removed = paddedTo(slots.slice(index, index + count), count);
  return {
    slots: [...slots.slice(0, index), ...slots.slice(index + count)],
    revert: later => insertedAt(later, index, removed),
  };
}

export function removeSlot(slots: Slot[], index: number): SlotEdit {
  return removeRun(slots, index, 1);
}

export function removeCard(slots: Slot[], index: number, mode: Mode): SlotEdit {
  return removeRun(slots, frontIndexOf(mode, index), sidesPerCard(mode));
}

export function insertEmptySlot(slots: Slot[], index: number): SlotEdit {
  const added = slotFor(null);
  return {
    slots: insertedAt(slots, index, [added]),
    revert: later => later.filter(slot => slot.id !== added.id || slot.capture),
  };
}

function swapped(slots: Slot[], fronts: number[]): Slot[] {
  const result = paddedTo(slots, (fronts.at(-1) ?? 0) + 2);
  for (const front of fronts) {
    [result[front], result[front + 1]] = [result[front + 1], result[front]];
  }
  return result;
}

/** Swaps the sides of the card at `index`, or of every card without one. */
export function swapSides(slots: Slot[], index?: number): SlotEdit {
  const fronts =
    index === undefined
      ? slots.map((_, at) => at).filter(at => at % 2 === 0)
      : [frontIndexOf('frontBack', index)];
  const edited = swapped(slots, fronts);
  return {
    slots: edited,
    revert: later => {
      const isAsLeft = (at: number) =>
        later[at]?.capture?.id === edited[at].capture?.id;
      return swapped(
        later,
        fronts.filter(front => isAsLeft(front) && isAsLeft(front + 1)),
      );
    },
  };
}

export function replacePhoto(
  slots: Slot[],
  index: number,
  capture: Capture,
): SlotEdit {
  const replaced = slots[index];
  return {
    slots: slots.map(slot => (slot === replaced ? {...slot, capture} : slot)),
    revert: later =>
      later.map(slot => (slot.capture?.id === capture.id ? replaced : slot)),
  };
}
