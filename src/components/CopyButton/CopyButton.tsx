import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/store';
import { describeProblem } from '../../i18n/describeProblem';
import { toProblem } from '../../monero/WalletError';
import { Button, type ButtonProps } from '../Button/Button';
import { showToast } from '../Toast/Toast';

interface CopyButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  text: string;
  /** Leaves the clipboard again after a while. */
  secret?: boolean;
}

export function CopyButton({ text, secret, ...rest }: CopyButtonProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  // A silent failure would have the user paste whatever address was copied before.
  const copy = () =>
    (secret ? clipboard.copySecret(text) : clipboard.copy(text)).then(
      () => showToast(t('common.copied')),
      (error) => showToast(describeProblem(toProblem(error)), 'danger'),
    );
  return <Button compact variant="text" label={t('common.copy')} onPress={copy} {...rest} />;
}
