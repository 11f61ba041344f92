import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { box: 'bg-green', tone: 'on-green' },
  secondary: { box: 'bg-fill', tone: 'ink' },
  destructive: { box: 'bg-red-tint', tone: 'red' },
  plain: { box: '', tone: 'green' },
  disabled: { box: 'bg-fill', tone: 'muted' },
} as const satisfies Record<string, { box: string; tone: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { box, tone } = LOOKS[disabled ? 'disabled' : variant];
  const height = size === 'small' ? 'min-h-touch' : 'min-h-[52px]';
  return (
    <Touchable
      {...props}
      feedback="shrink"
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${height} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, tone, size, className = '', ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} className={`h-touch w-touch items-center justify-center ${className}`}>
      <Icon name={icon} size={size} tone={props.disabled ? 'outline' : tone} />
    </Touchable>
  );
}
