import { useBalanceCaption } from '../../hooks/useBalanceCaption';
import type { Wallet } from '../../store/wallets/Wallet';
import { Row, type RowProps } from '../../components/Row/Row';

export function TransferWalletRow({ wallet, ...rest }: { wallet: Wallet } & Partial<RowProps>) {
  const caption = useBalanceCaption(wallet.id);
  return <Row icon="wallet" title={wallet.name} caption={caption} {...rest} />;
}
