/** The page's line to the preview, which runs its engine and its SQLite. Closing it kills both. */
const socket = new WebSocket(`ws://${location.host}/`);
const opened = new Promise((resolve) => socket.addEventListener('open', resolve));

export function sendToPreview(json: string): void {
  void opened.then(() => socket.send(json));
}

export function listenToPreview(onMessage: (json: string) => void): void {
  socket.addEventListener('message', (event) => onMessage(event.data));
}

const waiting = new Map<number, (reply: { result: never; error?: object }) => void>();
// The engine's client counts up, so the two never meet.
let lastId = 0;

listenToPreview((json) => {
  const reply = JSON.parse(json);
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
});

/** A call to the preview's SQLite. It fails with a plain error, as the phone's library does. */
export function askPreview<Result>(method: 'sql' | 'setDatabaseAside', params?: object) {
  return new Promise<Result>((resolve, reject) => {
    waiting.set(--lastId, ({ result, error }) =>
      error ? reject(new Error(`${method} failed`)) : resolve(result),
    );
    sendToPreview(JSON.stringify({ id: lastId, method, params }));
  });
}
