import {sumBy} from 'es-toolkit/math';
import type {OutputFile, Session} from '../types/records';
import {fileNameAt} from './fileNames';
import {placeAt} from './places';
import {planImage} from './recipes';

/** The files that Process would make now; null until every edge is sought. */
export function planOutputs(session: Session): OutputFile[] | null {
  const outputs: OutputFile[] = [];
  for (const [index, {capture}] of session.slots.entries()) {
    if (!capture || capture.broken) {
      continue;
    }
    const image = planImage(session, index);
    if (!image) {
      return null;
    }
    const {cardNumber, side} = placeAt(session, index);
    outputs.push({
      fileName: fileNameAt(session, index, session.slots.length),
      imageKey: image.key,
      cardNumber,
      side,
      edgeStatus: image.edgeStatus,
    });
  }
  return outputs;
}

export function isOutputCurrent(session: Session): boolean {
  const made = session.output?.files;
  const planned = made && planOutputs(session);
  return (
    !!planned &&
    planned.length === made.length &&
    planned.every(
      (file, index) =>
        file.fileName === made[index].fileName &&
        file.imageKey === made[index].imageKey,
    )
  );
}

export function groupByCard(files: OutputFile[]): OutputFile[][] {
  const cards = new Map<number, OutputFile[]>();
  for (const file of files) {
    cards.set(file.cardNumber, [...(cards.get(file.cardNumber) ?? []), file]);
  }
  return [...cards.values()];
}

/** Splits files into runs of whole cards, each weighing at most `limit`. */
export function splitByCards(
  files: OutputFile[],
  limit: number,
  weigh: (file: OutputFile) => number = () => 1,
): OutputFile[][] {
  const parts: OutputFile[][] = [];
  let weight = Infinity;
  for (const card of groupByCard(files)) {
    const cardWeight = sumBy(card, weigh);
    if (weight + cardWeight > limit) {
      parts.push([]);
      weight = 0;
    }
    parts[parts.length - 1].push(...card);
    weight += cardWeight;
  }
  return parts;
}

export function cardRange(files: OutputFile[]): [number, number] {
  return [files[0].cardNumber, files[files.length - 1].cardNumber];
}
