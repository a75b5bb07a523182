/** Run by others, and listed by other Monero wallets too. The first has a certificate from an authority. */
export const PUBLIC_NODES = [
  'https://xmr-node.cakewallet.com:18081',
  'https://node.sethforprivacy.com:443',
  'https://node.monerodevs.org:18089',
  'https://xmr.stormycloud.org:18089',
  'http://cakexmrl7bonq7ovjka5kuwuyd3f7qnkz6z6s6dmsy3uckwra7bvggyd.onion:18081',
  'http://plowsof3t5hogddwabaeiyrno25efmzfxyro2vligremt7sxpsclfaid.onion:18089',
];
