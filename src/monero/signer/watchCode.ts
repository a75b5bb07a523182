/** A secret: whoever has it sees all that the wallet receives. It is in Feather's and Cupcake's form. */
export function watchCodeOf(
  wallet: { address: string; restoreHeight: number; name: string },
  viewKey: string,
): string {
  const { address: primaryAddress, restoreHeight, name: walletName } = wallet;
  return JSON.stringify({
    version: 0,
    primaryAddress,
    privateViewKey: viewKey,
    restoreHeight,
    walletName,
  });
}
