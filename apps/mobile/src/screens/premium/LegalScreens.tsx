import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { PRIVACY, TERMS } from './legalText';
import { MarkdownText } from './MarkdownText';

export function TermsScreen(): ReactElement {
  return (
    <Screen title="Terms">
      <MarkdownText source={TERMS} />
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <MarkdownText source={PRIVACY} />
    </Screen>
  );
}
