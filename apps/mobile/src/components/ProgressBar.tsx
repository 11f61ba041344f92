import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  thin?: boolean;
}

export function ProgressBar({ value, label, thin = false }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden bg-fill ${thin ? 'h-0.5' : 'h-1 rounded-full'}`}
    >
      <View className="h-full rounded-full bg-bar" style={{ width: `${percent}%` }} />
    </View>
  );
}
