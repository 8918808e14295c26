import {Notice} from '../../components/Notice';
import {ClippedNotice} from '../../components/repair/ClippedNotice';
import {SlipNotice} from '../../components/repair/SlipNotice';
import {suspectedSlips, type Doubt} from '../../rules/doubts';
import type {Session} from '../../types/records';

const EXPLANATIONS = {
  empty: {
    title: 'Empty slot',
    message:
      'It keeps the later cards paired, and gives no file until you shoot it.',
  },
  broken: {
    title: 'This photo is missing or damaged',
    message: 'Retake it. Until then it gives no file.',
  },
  fallback: {
    title: 'Edge not found',
    message: 'Choose Corners to mark the card yourself.',
  },
};

interface Props {
  session: Session;
  index: number;
  doubt: Doubt | null;
}

export function DoubtNotice({session, index, doubt}: Props) {
  if (doubt === 'slip') {
    const slip = suspectedSlips(session).find(found => found.index === index);
    return slip && <SlipNotice session={session} slip={slip} />;
  }
  if (doubt === 'clipped') {
    const {capture} = session.slots[index];
    return (
      capture && <ClippedNotice session={session} captureId={capture.id} />
    );
  }
  return doubt && <Notice {...EXPLANATIONS[doubt]} />;
}
