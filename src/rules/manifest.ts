import Papa from 'papaparse';
import type {OutputFile, Side} from '../types/records';
import {groupByCard} from './outputs';

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

export function manifestCsv(sessionName: string, files: OutputFile[]): string {
  const data = groupByCard(files).map(card => {
    const nameOf = (side: Side) =>
      card.find(file => file.side === side)?.fileName ?? '';
    return [sessionName, card[0].cardNumber, nameOf('front'), nameOf('back')];
  });
  const fields = ['session', 'card', 'front', 'back'];
  return BYTE_ORDER_MARK + Papa.unparse({fields, data}, {escapeFormulae: true});
}
