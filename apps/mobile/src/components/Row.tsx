import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { palettes, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  /** A short value at the right, before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: ColorName;
  lang?: 'ja';
  /** Takes the chevron's place; pass null for nothing. */
  trailing?: ReactNode;
}

const ROW = 'min-h-row flex-row items-center gap-3 border-b border-border py-3';

/** A hairline row. With `onPress` it is a button with a chevron. */
export function Row({ title, detail, value, icon, tone, lang, trailing, ...props }: RowProps): ReactElement {
  const chevron = props.onPress && <Icon name="chevron-right" size={22} tone="muted" />;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <View className="flex-1">
        <Text variant="label" tone={tone} lang={lang}>
          {title}
        </Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
      </View>
      {value ? (
        <Text tone="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} className={ROW}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={props.testID} className={ROW}>
      {content}
    </View>
  );
}

const KNOB = { width: 24, height: 24, borderRadius: 12, backgroundColor: palettes.light.page };

function SwitchMark({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(on ? 20 : 0, { duration: 140 }) }] }));
  return (
    <View className="w-[50px] rounded-full p-[3px]" style={{ backgroundColor: on ? colors.bar : colors.outline }}>
      <Animated.View style={[KNOB, slide]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ on, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row {...props} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={<SwitchMark on={on} />} />
  );
}

/** A titled group of rows or paragraphs. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="mt-7">
      <Text role="heading" aria-level={2} variant="overline" tone="muted" className="mb-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
