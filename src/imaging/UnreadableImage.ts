const NAME = 'UnreadableImage';
const MESSAGE_START = 'This image is missing or damaged: ';

/** A photo or watermark that is missing, empty, cut short or undecodable. */
export class UnreadableImage extends Error {
  path: string;

  constructor(path: string) {
    super(MESSAGE_START + path);
    this.name = NAME;
    this.path = path;
  }
}

/** The same error for a job to throw: a class cannot enter a worklet runtime. */
export function unreadableInJob(path: string): Error {
  'worklet';
  return Object.assign(new Error(MESSAGE_START + path), {name: NAME});
}

/** An error crosses threads as a name and a message. This restores its class. */
export function reviveError(error: unknown): unknown {
  return error instanceof Error && error.name === NAME
    ? new UnreadableImage(error.message.slice(MESSAGE_START.length))
    : error;
}
