import {firstOfClippedRun} from '../../rules/crops';
import {suspectedSlips} from '../../rules/doubts';
import {useRecords} from '../../store/recordsStore';
import {findSession} from '../../store/sessionRecords';
import type {Cue} from './tones';

function mistakesIn(sessionId: string): Map<string, Cue> {
  const mistakes = new Map<string, Cue>();
  const session = findSession(sessionId);
  if (session) {
    const clipped = firstOfClippedRun(session);
    if (clipped) {
      mistakes.set(`clipped from ${clipped.id}`, 'trouble');
    }
    for (const {slotId} of suspectedSlips(session)) {
      mistakes.set(`slip at ${slotId}`, 'slip');
    }
  }
  return mistakes;
}

/** Calls once for each new slip, and when cards begin to cross the crop's edge. */
export function watchMistakes(
  sessionId: string,
  onMistake: (tone: Cue) => void,
): () => void {
  const known = mistakesIn(sessionId);
  return useRecords.subscribe(() => {
    const fresh = [...mistakesIn(sessionId)].filter(
      ([name]) => !known.has(name),
    );
    fresh.forEach(([name, tone]) => known.set(name, tone));
    if (fresh.length > 0) {
      onMistake(fresh[fresh.length - 1][1]);
    }
  });
}
