import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../styles/theme';
import { Icon, IconBadge, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';

/** On a narrower screen, in points at normal text size, the words need the icon's room. */
const ICON_WIDTH = 240;

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  caption?: string;
  captionColor?: ColorName;
  /** Cuts a caption that the next screen shows whole. */
  captionLines?: number;
  icon?: IconName;
  iconColor?: ColorName;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  valueCaptionColor?: ColorName;
  /** Decoration at the end, inside the row's own target. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's target. */
  action?: ReactNode;
  chevron?: boolean;
  /** Fills the row with the brand colour. */
  active?: boolean;
  /** 60 high instead of 75. */
  compact?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  caption,
  captionColor = 'muted',
  captionLines,
  icon,
  iconColor = 'primary',
  value,
  valueColor = 'text',
  valueCaption,
  valueCaptionColor = 'muted',
  trailing,
  action,
  chevron,
  active,
  compact,
  onPress,
  ...rest
}: RowProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= ICON_WIDTH;
  const shade = (color: ColorName) => (active ? 'onFill' : color);
  const content = (
    <Content $compact={compact}>
      {icon && hasRoom && (
        <IconBadge name={icon} color={shade(iconColor)} size={compact ? 36 : 40} />
      )}
      <Words>
        <Names style={{ flexBasis: compact && !caption ? 'auto' : 96 * fontScale }}>
          <Text variant="label" color={shade('text')}>
            {title}
          </Text>
          {!!caption && (
            <Text
              variant="caption"
              color={shade(captionColor)}
              numberOfLines={captionLines}
              testID={captionLines ? 'abridged' : undefined}
            >
              {caption}
            </Text>
          )}
        </Names>
        {value !== undefined && (
          <Values>
            <Text variant="captionBold" color={shade(valueColor)} align="right">
              {value}
            </Text>
            {!!valueCaption && (
              <Text variant="small" color={shade(valueCaptionColor)} align="right">
                {valueCaption}
              </Text>
            )}
          </Values>
        )}
      </Words>
      {trailing}
      {chevron && <Icon name="chevronRight" size={20} color={shade('muted')} />}
    </Content>
  );
  return (
    <Frame $active={active} $hasAction={!!action}>
      {onPress ? (
        <Touchable style={{ flex: 1 }} onPress={() => void onPress()} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View style={{ flex: 1 }}>{content}</View>
      )}
      {action}
    </Frame>
  );
}

const Frame = styled.View<{ $active?: boolean; $hasAction: boolean }>`
  flex-direction: row;
  align-items: center;
  padding-right: ${({ theme, $hasAction }) => ($hasAction ? theme.space.sm : 0)}px;
  border-radius: ${({ theme }) => theme.radii.md}px;
  background-color: ${({ theme, $active }) => ($active ? theme.colors.fill : theme.colors.card)};
`;

const Content = styled.View<{ $compact?: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${({ theme, $compact }) => ($compact ? theme.sizes.control : theme.sizes.row)}px;
  padding: 12px ${({ theme }) => theme.space.md}px;
`;

// The value drops under the title when the two do not fit side by side.
const Words = styled.View`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

const Names = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

const Values = styled.View`
  max-width: 100%;
`;
