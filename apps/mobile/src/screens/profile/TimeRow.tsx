import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { parseTime } from '@core/reminders';
import { Row, Text } from '../../components';
import { useTheme } from '../../theme';
import { clockTime } from '../../time/wording';

export interface TimeRowProps {
  /** HH:mm */
  time: string;
  onChange: (time: string) => void;
}

/** The platform's own time picker: a dialog on Android, a compact control on iOS. */
export function TimeRow({ time, onChange }: TimeRowProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { hour, minute } = parseTime(time);
  const picker = {
    mode: 'time',
    value: new Date(new Date().setHours(hour, minute, 0, 0)),
    onValueChange: (_event: unknown, chosen: Date) => onChange(clockTime(chosen.getHours(), chosen.getMinutes())),
  } as const;

  if (Platform.OS === 'android')
    return <Row title="Time" value={time} onPress={() => DateTimePickerAndroid.open(picker)} />;
  return (
    <View className="min-h-row flex-row items-center justify-between border-b border-border">
      <Text variant="label">Time</Text>
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.green}
        accessibilityLabel="Time"
      />
    </View>
  );
}
