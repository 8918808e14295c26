import {isOutputCurrent} from '../rules/outputs';
import type {Capture, Records, Session} from '../types/records';
import {commit, useRecords} from './recordsStore';

export function sessionIn(records: Records, id: string): Session | undefined {
  return records.sessions.find(session => session.id === id);
}

export function findSession(id: string): Session | undefined {
  return sessionIn(useRecords.getState(), id);
}

export function getSession(id: string): Session {
  const session = findSession(id);
  if (!session) {
    throw new Error('This session was deleted.');
  }
  return session;
}

/** Every edit passes here, so none can leave stale files marked as processed. */
export function updateSession(
  id: string,
  change: (session: Session) => Partial<Session>,
): Promise<void> {
  return commit(records => {
    const before = sessionIn(records, id);
    if (!before) {
      return records;
    }
    const updatedAt = new Date().toISOString();
    const after = {...before, ...change(before), updatedAt};
    if (after.status === 'processed' && !isOutputCurrent(after)) {
      after.status = 'ready';
    }
    const sessions = records.sessions.map(s => (s === before ? after : s));
    return {...records, sessions};
  });
}

export function updateCaptures(
  sessionId: string,
  captureIds: Iterable<string>,
  change: (capture: Capture) => Partial<Capture>,
): Promise<void> {
  const ids = new Set(captureIds);
  if (ids.size === 0) {
    return Promise.resolve();
  }
  return updateSession(sessionId, ({slots}) => ({
    slots: slots.map(slot =>
      slot.capture && ids.has(slot.capture.id)
        ? {...slot, capture: {...slot.capture, ...change(slot.capture)}}
        : slot,
    ),
  }));
}
