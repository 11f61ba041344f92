import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function LibraryScreen(): ReactElement {
  return (
    <Screen tab title="Library">
      {null}
    </Screen>
  );
}
