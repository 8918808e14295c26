const RADIX = 36;
const LENGTH = 9;
const ID = new RegExp(`^[0-9a-z]{${LENGTH}}$`);

let latest = 0;

/** An id that sorts after every earlier one, even if the clock is set back. */
export function newId(): string {
  latest = Math.max(Date.now(), latest + 1);
  return latest.toString(RADIX).padStart(LENGTH, '0');
}

export function keepIdsAfter(id: string): void {
  if (isId(id)) {
    latest = Math.max(latest, parseInt(id, RADIX));
  }
}

export function isId(text: string): boolean {
  return ID.test(text);
}

export function timeOfId(id: string): Date {
  return new Date(parseInt(id, RADIX));
}
