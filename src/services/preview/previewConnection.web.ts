import { WalletError } from '../../monero/WalletError';

/** The page's line to the preview, which runs its engine and its SQLite. Closing it kills both. */
const socket = new WebSocket(`ws://${location.host}/`);
const opened = new Promise((resolve) => socket.addEventListener('open', resolve));

export function sendToPreview(json: string): void {
  void opened.then(() => socket.send(json));
}

export function listenToPreview(onMessage: (json: string) => void): void {
  socket.addEventListener('message', (event) => onMessage(event.data));
}

type SqlValue = string | number | null;
type Rows = Record<string, SqlValue>[];

const waiting = new Map<number, (rows?: Rows[]) => void>();
// The engine's client counts up, so the two never meet.
let lastId = 0;

listenToPreview((json) => {
  const { id, result } = JSON.parse(json);
  waiting.get(id)?.(result);
  waiting.delete(id);
});

/** Runs the statements in one transaction, and gives the rows of each. */
export function runSql(statements: readonly { sql: string; params?: readonly SqlValue[] }[]) {
  return new Promise<Rows[]>((resolve, reject) => {
    waiting.set(--lastId, (rows) => (rows ? resolve(rows) : reject(new WalletError('unexpected'))));
    sendToPreview(JSON.stringify({ id: lastId, method: 'sql', params: statements }));
  });
}
