import type { ReactElement } from 'react';
import { Row } from '../../components';
import { fonts, radius, spacing, typeScale, useTheme } from '../../theme';
import type { TimeRowProps } from './TimeRow';

export function TimeRow({ time, onChange }: TimeRowProps): ReactElement {
  const { scheme, colors } = useTheme();
  const style = {
    colorScheme: scheme,
    color: colors.ink,
    background: colors.fill,
    fontFamily: fonts.regular,
    fontSize: typeScale.label.fontSize,
    height: spacing.touch,
    padding: '0 12px',
    borderRadius: radius.chip,
  };
  const input = (
    <input
      type="time"
      aria-label="Time"
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
  return <Row title="Time" trailing={input} />;
}
