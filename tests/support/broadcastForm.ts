import type { RelayedRequest } from '../../tools/chain/relay';

/** All of a broadcast but its transaction and the digits of its `client`. */
export const formOf = ({ path, headers, body }: RelayedRequest) => [
  path,
  Object.entries({ ...headers, 'content-length': '' }),
  `${body}`.replace(/[\da-f]{209,}/, 'transaction').replace(/[\da-f]{208}/, 'client'),
];
