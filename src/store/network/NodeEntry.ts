import { parseNodeUrl, splitNodeUrl } from '../../monero/nodeUrl';
import { toProblem, type Problem } from '../../monero/WalletError';
import type { NodeEndpoint } from '../../services/engine/networkCalls';

/** A node as the user gives it. Its fingerprint is accepted apart, in Test. */
export type NodeEntry = Omit<NodeEndpoint, 'fingerprint'>;

export type NodeFields = Record<'address' | 'port' | 'username' | 'password', string>;

export function fieldsOf(node?: NodeEntry): NodeFields {
  const { scheme, host, port, path } = splitNodeUrl(node?.url ?? '');
  const address = node ? `${scheme}://${host}${path}` : '';
  return { address, port, username: '', password: '', ...node?.login };
}

/** Gives the node, or else the field that is wrong. */
export function readNodeFields(fields: NodeFields): {
  node?: NodeEntry;
  problems: Partial<Record<keyof NodeFields, Problem>>;
} {
  const username = fields.username.trim();
  try {
    const node = parseNodeUrl(fields.address, fields.port);
    if (username) node.login = { username, password: fields.password };
    else if (fields.password) return { problems: { username: { code: 'usernameMissing' } } };
    return { node, problems: {} };
  } catch (error) {
    const problem = toProblem(error);
    const isPort = problem.code.startsWith('port') && fields.port.trim() !== '';
    return { problems: { [isPort ? 'port' : 'address']: problem } };
  }
}
