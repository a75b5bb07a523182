import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { renameWallet } from '../../store/wallets/manageWallets';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { Button } from '../../components/Button/Button';
import { CardGroup } from '../../components/Card/Card';
import { Column } from '../../components/Layout/Layout';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Sheet } from '../../components/Sheet/Sheet';
import { TextSheet } from '../../components/TextSheet/TextSheet';
import { DeleteWalletDialog } from './DeleteWalletDialog';
import { ManagedWalletRow } from './ManagedWalletRow';

type OpenSheet = { sheet: 'add' | 'options' | 'rename' | 'delete'; walletId?: string };

export function WalletsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallets = useAppSelector(selectWallets);
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const chosen = wallets.find(({ id }) => id === open?.walletId);
  const close = () => setOpen(null);
  const add = (route: string) => () => {
    close();
    router.navigate(route);
  };

  return (
    <Screen
      title={t('walletList.title')}
      footer={
        <Button icon="add" label={t('walletList.add')} onPress={() => setOpen({ sheet: 'add' })} />
      }
    >
      <Column $gap="sm">
        {wallets.map((wallet) => (
          <ManagedWalletRow
            key={wallet.id}
            wallet={wallet}
            onOptions={() => setOpen({ sheet: 'options', walletId: wallet.id })}
          />
        ))}
      </Column>

      <Sheet open={open?.sheet === 'add'} title={t('walletList.add')} onClose={close}>
        <CardGroup>
          <Row
            compact
            chevron
            icon="wallet"
            title={t('welcome.create')}
            onPress={add(ROUTES.createWallet)}
          />
          <Row
            compact
            chevron
            icon="key"
            title={t('welcome.restore')}
            onPress={add(ROUTES.restoreWallet)}
          />
        </CardGroup>
      </Sheet>
      {chosen && (
        <>
          <Sheet open={open?.sheet === 'options'} title={chosen.name} onClose={close}>
            <CardGroup>
              <Row
                compact
                icon="edit"
                title={t('walletList.rename')}
                onPress={() => setOpen({ sheet: 'rename', walletId: chosen.id })}
              />
              <Row
                compact
                icon="trash"
                iconColor="danger"
                title={t('walletList.delete')}
                onPress={() => setOpen({ sheet: 'delete', walletId: chosen.id })}
              />
            </CardGroup>
          </Sheet>
          <TextSheet
            open={open?.sheet === 'rename'}
            title={t('walletList.rename')}
            label={t('setup.name')}
            initialText={chosen.name}
            onSave={(name) => dispatch(renameWallet(chosen.id, name))}
            onClose={close}
          />
          {open?.sheet === 'delete' && <DeleteWalletDialog wallet={chosen} onClose={close} />}
        </>
      )}
    </Screen>
  );
}
