import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon/Icon';
import { Inline } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { ROUTES } from '../../constants/routes';
import { useAppSelector, useServices } from '../../hooks/store';
import { nodeNameOf } from '../../monero/nodeUrl';
import { selectIsTorEnabled, selectNetwork } from '../../store/network/networkSelectors';
import { nodeInUse } from '../../store/network/nodeList';

/** Which node is in use, since the app may have moved to another by itself, and whether Tor is on. */
export function NodeSign() {
  const { t } = useTranslation();
  const { config } = useServices();
  const url = useAppSelector((state) => nodeInUse(selectNetwork(state), config)?.url);
  const throughTor = useAppSelector(selectIsTorEnabled);
  if (!url) return null;
  const node = nodeNameOf(url);

  return (
    <Touchable
      testID="node-sign"
      accessibilityHint={t('nodes.title')}
      onPress={() => router.navigate(ROUTES.nodes)}
    >
      <Inline $gap="xs" $justify="center">
        <Icon
          name={throughTor ? 'tor' : 'node'}
          size={16}
          color={throughTor ? 'primary' : 'muted'}
        />
        <Text variant="small" color="muted">
          {throughTor ? t('nodes.throughTor', { node }) : node}
        </Text>
      </Inline>
    </Touchable>
  );
}
