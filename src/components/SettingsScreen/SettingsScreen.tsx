import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import { CardGroup } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { OptionPicker } from '../OptionPicker/OptionPicker';
import { Row } from '../Row/Row';
import { Screen } from '../Screen/Screen';
import { Section } from '../Section/Section';
import { SwitchRow } from '../SwitchRow/SwitchRow';
import { Text } from '../Text/Text';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wallet = useActiveWallet();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Screen title={t('settings.title')}>
      <Section title={wallet.name}>
        <CardGroup>
          <LinkRow to="viewSeed" icon="key" />
          <LinkRow to="rescan" icon="search" />
        </CardGroup>
      </Section>
      <Section title={t('settings.privacy')}>
        <CardGroup>
          <LinkRow to="security" icon="lock" />
          <SwitchRow
            icon="eyeOff"
            title={t('home.hideBalance')}
            value={preferences.hideBalance}
            onChange={(hideBalance) => dispatch(preferencesChanged({ hideBalance }))}
          />
          <LinkRow to="nodes" icon="node" />
          <LinkRow to="tor" icon="tor" />
          <LinkRow to="backgroundSync" icon="refresh" />
        </CardGroup>
      </Section>
      <Section title={t('settings.general')}>
        <CardGroup>
          <LinkRow to="priceSettings" icon="chart" />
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
          <LinkRow to="licences" icon="document" />
        </CardGroup>
      </Section>
      <Text variant="small" color="muted" align="center">
        {t('settings.promise')}
      </Text>
    </Screen>
  );
}

type Destination =
  | 'viewSeed'
  | 'rescan'
  | 'security'
  | 'nodes'
  | 'tor'
  | 'backgroundSync'
  | 'priceSettings'
  | 'licences';

function LinkRow({ to, icon }: { to: Destination; icon: IconName }) {
  const { t } = useTranslation();
  return (
    <Row
      compact
      chevron
      icon={icon}
      title={t(`settings.${to}`)}
      onPress={() => router.navigate(ROUTES[to])}
    />
  );
}
