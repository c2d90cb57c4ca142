const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
  ENOSPC: 'the disk is full',
  EDQUOT: 'the disk quota is used up',
  EFBIG: 'the file has reached its size limit',
};

/** A failure of the system in plain words, after what was being done. Any other error is returned as it is. */
export function explained(error: unknown, doing: string): unknown {
  const { code, message } = error as NodeJS.ErrnoException;
  return code === undefined ? error : new Error(`${doing}: ${CAUSES[code] ?? message}.`);
}
