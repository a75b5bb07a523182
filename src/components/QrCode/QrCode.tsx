import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import styled, { useTheme } from 'styled-components/native';

const QUIET_ZONE = 20;

interface QrCodeProps {
  value: string;
  label: string;
  /** For a dense code. */
  large?: boolean;
}

export function QrCode({ value, label, large }: QrCodeProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const side = Math.floor(
    large ? Math.min(width * 0.9, height * 0.5) : Math.min(width * 0.8, height * 0.38),
  );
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
