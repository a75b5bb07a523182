import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { Inline } from '../../components/Layout/Layout';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';

export function HomeHeader({
  name,
  scanRoute = ROUTES.scan,
}: {
  name: string;
  scanRoute?: string;
}) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      left={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate(ROUTES.settings)}
        />
      }
      right={
        <IconButton
          icon="scan"
          label={t('scan.title')}
          onPress={() => router.navigate(scanRoute)}
        />
      }
    >
      <Touchable
        aria-label={t('home.switchWallet', { name })}
        style={{ maxWidth: '100%' }}
        onPress={() => router.navigate(ROUTES.wallets)}
      >
        <Inline $gap="xs">
          <Text
            variant="label"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            testID="abridged"
          >
            {name}
          </Text>
          <Icon name="chevronDown" size={20} color="text" />
        </Inline>
      </Touchable>
    </ScreenHeader>
  );
}
