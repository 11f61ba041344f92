import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function AboutScreen(): ReactElement {
  return (
    <Screen tab title="About">
      {null}
    </Screen>
  );
}
