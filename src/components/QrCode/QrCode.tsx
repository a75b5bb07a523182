import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import styled, { useTheme } from 'styled-components/native';

const QUIET_ZONE = 20;

export function QrCode({ value, label }: { value: string; label: string }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const side = Math.floor(Math.min(width * 0.8, height * 0.38));
  return (
    <Paper accessible role="img" aria-label={label}>
      <QRCode
        value={value}
        size={side - 2 * QUIET_ZONE}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </Paper>
  );
}

const Paper = styled.View`
  align-self: center;
  padding: ${QUIET_ZONE}px;
  border-radius: ${({ theme }) => theme.radii.lg}px;
  background-color: ${({ theme }) => theme.colors.paper};
`;
