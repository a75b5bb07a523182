import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import { selectIsSigner, selectIsTorEnabled } from '../../store/network/networkSelectors';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import { CardGroup } from '../../components/Card/Card';
import { CurrencyPicker } from './CurrencyPicker';
import { OptionPicker } from '../../components/OptionPicker/OptionPicker';
import { Row, type RowProps } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';

import { Versions } from './Versions';
import { WidgetSetting } from './WidgetSetting';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallet = useActiveWallet();
  const preferences = useAppSelector(selectPreferences);
  const hasAccounts = useAppSelector((state) => selectAccounts(state, wallet.id).length > 1);
  const isOnline = !useAppSelector(selectIsSigner);
  const isTorEnabled = useAppSelector(selectIsTorEnabled);

  return (
    <Screen title={t('settings.title')}>
      <Section title={wallet.name}>
        <CardGroup>
          {wallet.seedType !== 'watchOnly' && (
            <LinkRow to="viewSeed" title={t('viewSeed.title')} icon="key" />
          )}
          <LinkRow to="watchCode" title={t('signer.watchCode')} icon="eye" />
          {isOnline && <LinkRow to="coins" title={t('coins.title')} icon="coins" />}
          {hasAccounts && <LinkRow to="accounts" title={t('accounts.title')} icon="list" />}
          {isOnline && <LinkRow to="statement" title={t('statement.title')} icon="document" />}
          <LinkRow to="proofs" title={t('proofs.title')} icon="shield" />
          {isOnline && <LinkRow to="rescan" title={t('rescan.title')} icon="search" />}
        </CardGroup>
      </Section>
      <Section title={t('settings.privacy')}>
        <CardGroup>
          <LinkRow to="security" title={t('settings.security')} icon="lock" />
          <LinkRow to="backup" title={t('backup.title')} icon="document" />
          {isOnline && (
            <SwitchRow
              icon="eyeOff"
              title={t('home.hideBalance')}
              value={preferences.hideBalance}
              onChange={(hideBalance) => dispatch(preferencesChanged({ hideBalance }))}
            />
          )}
          {isOnline && <WidgetSetting />}
          {isOnline && <LinkRow to="nodes" title={t('nodes.title')} icon="node" />}
          {isOnline && (
            <LinkRow
              to="tor"
              title={t('tor.title')}
              value={t(isTorEnabled ? 'tor.on' : 'tor.off')}
              icon="tor"
            />
          )}
          {isOnline && (
            <LinkRow to="backgroundSync" title={t('syncSettings.title')} icon="refresh" />
          )}
        </CardGroup>
      </Section>
      <Section title={t('settings.general')}>
        <CardGroup>
          {isOnline && <CurrencyPicker />}
          {isOnline && <LinkRow to="priceSettings" title={t('priceSettings.title')} icon="chart" />}
          <OptionPicker
            icon="theme"
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => dispatch(preferencesChanged({ theme }))}
          />
          <OptionPicker
            icon="globe"
            label={t('settings.language')}
            options={[
              { value: 'system' as const, label: t('settings.themes.system') },
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            ]}
            value={preferences.language}
            onChange={(language) => dispatch(preferencesChanged({ language }))}
          />
          <LinkRow to="licences" title={t('settings.licences')} icon="document" />
        </CardGroup>
      </Section>
      <Text variant="small" color="muted" align="center">
        {t('settings.promise')}
      </Text>
      <Versions />
    </Screen>
  );
}

function LinkRow({ to, ...rest }: RowProps & { to: keyof typeof ROUTES }) {
  return (
    <Row compact chevron valueColor="muted" onPress={() => router.navigate(ROUTES[to])} {...rest} />
  );
}
