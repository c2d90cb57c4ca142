// For the web alone. Safari freezes a page that is left, for Back. A transaction that it had open keeps its lock,
// and the next page could then neither read nor save.

interface Abortable {
  abort(): void;
}

const open = new Set<() => void>();
let thawed: Promise<unknown> | undefined;

globalThis.addEventListener?.('pagehide', ({ persisted }) => {
  if (!persisted) return;
  thawed = new Promise((resume) => addEventListener('pageshow', resume, { once: true })).then(
    () => (thawed = undefined),
  );
  for (const interrupt of open) interrupt();
  // On its return Safari also resets each field that has autocomplete off.
  for (const input of document.querySelectorAll<HTMLInputElement>('input[autocomplete=off]'))
    input.defaultValue = input.value;
});

/** Runs `work` in a transaction. If the page is frozen first, that is undone, and all is done again on its return. */
export async function whileThawed<X extends Abortable, T>(
  begin: () => Promise<X>,
  work: (transaction: X) => Promise<T>,
): Promise<T> {
  while (thawed) await thawed;
  const transaction = await begin();
  let interrupted = false;
  function interrupt(): void {
    try {
      transaction.abort();
      interrupted = true;
    } catch {
      // It is committing already, and needs no more of the page.
    }
  }
  open.add(interrupt);
  if (thawed) interrupt();
  try {
    return await work(transaction);
  } catch (error) {
    if (!interrupted) throw error;
    return whileThawed(begin, work);
  } finally {
    open.delete(interrupt);
  }
}
