import type { ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { memoWithHandlers } from '../../utils/memoWithHandlers';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export const IconButton = memoWithHandlers(function IconButton({
  icon,
  label,
  color,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={{ alignItems: 'center' }} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
});
