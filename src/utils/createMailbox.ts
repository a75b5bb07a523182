export interface Mailbox<Letter> {
  /** Replaces a letter that nobody has taken. */
  put(letter: Letter): void;
  clear(): void;
  /** Keeps letters waiting until the result is called. */
  hold(): () => void;
  /** Hands over the waiting letter at once, and later ones as they come, until the result is called. */
  deliverTo(receive: (letter: Letter) => void): () => void;
}

/** Carries one value between screens in memory, out of route parameters and out of the store. */
export function createMailbox<Letter>(): Mailbox<Letter> {
  let waiting: Letter | undefined;
  let receiver: ((letter: Letter) => void) | undefined;
  let holds = 0;

  function deliver() {
    if (waiting === undefined || !receiver || holds > 0) return;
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
    hold() {
      holds += 1;
      return () => {
        holds -= 1;
        deliver();
      };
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
