/** Which picture each slot shows; null when empty or not yet inspected. */
type Looks = (string | null)[];

export interface Slip {
  /** The photo to remove if it is extra, or to insert before if one is missed. */
  index: number;
  likely: 'extra' | 'missed';
}

interface Recurrence {
  count: number;
  /** The different pictures that come right after this one. */
  followers: Set<string>;
}

/** Many different fronts follow a back, but one back follows a run of copies. */
const BACK_EVIDENCE = 3;
/** With no sure back, a longer gap says that backs differ, not that one slipped. */
const LONGEST_UNSURE_GAP = 3;

function alternatingLooks(looks: Looks): Map<string, Recurrence> {
  const found = new Map<string, Recurrence>();
  looks.forEach((look, index) => {
    const alternates = look === looks[index + 2] && look !== looks[index + 1];
    if (look && alternates && !found.has(look)) {
      found.set(look, {count: 0, followers: new Set()});
    }
  });
  looks.forEach((look, index) => {
    const recurrence = look && found.get(look);
    if (recurrence) {
      recurrence.count++;
      const next = looks[index + 1];
      if (next && next !== look) {
        recurrence.followers.add(next);
      }
    }
  });
  return found;
}

/** The pictures that keep the rhythm, and whether they are surely backs. */
function findBeat(looks: Looks): {markers: Set<string>; areBacks: boolean} {
  const ranked = [...alternatingLooks(looks)].sort(
    ([, a], [, b]) => b.followers.size - a.followers.size || b.count - a.count,
  );
  const backs = new Set<string>();
  for (const [look, {count, followers}] of ranked) {
    const isBack =
      count >= BACK_EVIDENCE &&
      followers.size >= BACK_EVIDENCE &&
      ![...backs].some(back => followers.has(back));
    if (isBack) {
      backs.add(look);
    }
  }
  const likeliest = new Set(ranked.slice(0, 1).map(([look]) => look));
  return {markers: backs.size ? backs : likeliest, areBacks: backs.size > 0};
}

/** Where the front, back, front, back rhythm of a sitting breaks. */
export function findSlips(looks: Looks): Slip[] {
  const {markers, areBacks} = findBeat(looks);
  if (markers.size === 0) {
    return [];
  }
  const slips: Slip[] = [];
  // A sitting starts as if a back lay just before its first slot.
  let lastMarker = areBacks ? -1 : null;
  looks.forEach((look, index) => {
    if (look && look === looks[index - 1]) {
      slips.push({index, likely: 'extra'});
    }
    if (!look || !markers.has(look)) {
      return;
    }
    const from = lastMarker ?? index;
    lastMarker = index;
    const gap = index - from;
    const isExplained = (slips.at(-1)?.index ?? -1) > from;
    const isMended =
      index % 2 === 1 && looks.slice(from + 1, index).includes(null);
    const isTelling = areBacks || gap <= LONGEST_UNSURE_GAP;
    if (gap % 2 === 1 && isTelling && !isExplained && !isMended) {
      const due = Math.min(from + 2, index);
      slips.push({index: looks[due] ? due : index, likely: 'missed'});
    }
  });
  return slips;
}
