export interface Mailbox<Letter> {
  /** Replaces a letter that nobody has taken. */
  put(letter: Letter): void;
  clear(): void;
  /** Hands over the waiting letter at once, and later ones as they come, until the result is called. */
  deliverTo(receive: (letter: Letter) => void): () => void;
}

/** Carries one value between screens in memory, out of route parameters and out of the store. */
export function createMailbox<Letter>(): Mailbox<Letter> {
  let waiting: Letter | undefined;
  let receiver: ((letter: Letter) => void) | undefined;

  function deliver() {
    if (waiting === undefined || !receiver) return;
    const letter = waiting;
    waiting = undefined;
    receiver(letter);
  }

  return {
    put(letter) {
      waiting = letter;
      deliver();
    },
    clear() {
      waiting = undefined;
    },
    deliverTo(receive) {
      receiver = receive;
      deliver();
      return () => {
        if (receiver === receive) receiver = undefined;
      };
    },
  };
}
