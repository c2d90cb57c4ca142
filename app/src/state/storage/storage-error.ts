const MESSAGES = {
  failed: 'Your saved data could not be opened, so nothing can be saved yet. Nothing was erased.',
  newer:
    'Your saved data is from a newer version of this app and was left untouched. Update the app to use it.',
  full: 'This device is out of space. Free some and try again.',
  unwritten: 'This device would not store the change. Nothing was lost; try again.',
};

/** A write that did not happen. Its message is for the user. */
export class StorageError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    cause?: unknown,
  ) {
    super(MESSAGES[reason], { cause });
  }
}

/** Thrown inside a transaction to call it off, although storage works. Its message is for the user. */
export class Refusal extends Error {}

export function explained(error: unknown): StorageError | Refusal {
  if (error instanceof StorageError || error instanceof Refusal) return error;
  return new StorageError(/quota|disk is full/i.test(String(error)) ? 'full' : 'unwritten', error);
}
