import styled from 'styled-components/native';
import type { ColorName } from '../../styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const percent = Math.floor(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar $color={color} style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 4px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.xs}px;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Bar = styled.View<{ $color: ColorName }>`
  height: 100%;
  border-radius: ${({ theme }) => theme.radii.xs}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
