import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ROUTES } from '../../constants/routes';
import { Icon } from '../../components/Icon/Icon';
import { Inline } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';

const ACTIONS = ['send', 'receive', 'transfer'] as const;

export function ActionTiles() {
  const { t } = useTranslation();
  return (
    <Inline $wrap>
      {ACTIONS.map((action) => (
        <Tile key={action} onPress={() => router.navigate(ROUTES[action])}>
          <Icon name={action} />
          <Text variant="captionBold">{t(`${action}.title`)}</Text>
        </Tile>
      ))}
    </Inline>
  );
}

const Tile = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  min-width: 30%;
  min-height: ${({ theme }) => theme.sizes.tile}px;
  padding: 12px ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
