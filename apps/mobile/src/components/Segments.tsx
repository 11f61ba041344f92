import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown below; radios set a value. */
  role?: 'radio' | 'tab';
}

/** One choice among a few, side by side. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-button bg-fill px-0.5"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className="min-h-touch flex-1 px-0.5 py-1"
          >
            <View
              className={`grow items-center justify-center rounded-chip border px-1 ${chosen ? 'border-border bg-surface' : 'border-transparent'}`}
            >
              <Text weight="semibold" tone={chosen ? 'ink' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
