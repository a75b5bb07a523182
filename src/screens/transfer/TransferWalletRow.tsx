import { useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { selectBalance } from '../../store/ledger/ledgerSelectors';
import type { Wallet } from '../../store/wallets/Wallet';
import { Row, type RowProps } from '../../components/Row/Row';

export function TransferWalletRow({ wallet, ...rest }: { wallet: Wallet } & Partial<RowProps>) {
  const format = useFormat();
  const mask = useAmountMask();
  const { total } = useAppSelector((state) => selectBalance(state, wallet.id));
  return <Row icon="wallet" title={wallet.name} caption={mask(format.xmr(total))} {...rest} />;
}
