import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HOUR_MS, isCheckDue } from '@core/premium';
import { showToast } from '../../components';
import { billing, refreshEntitlement } from '../../device/billing';
import { openStory } from '../../navigation/openStory';
import { cachedEntitlement } from '../../store/entitlement';
import { currentUser, sessionHolder } from '../../store/session';
import { jobChanges, resumeJobs, type JobState } from './jobs';
import { isWatched } from './useJob';
import { failureMessage } from './wording';

function catchUp(ready = true): void {
  if (ready) void refreshEntitlement().then(resumeJobs);
}

function checkIfDue(): void {
  const cached = cachedEntitlement();
  if (cached && isCheckDue(cached, Date.now())) void refreshEntitlement();
}

function tellOfUnwatched({ order, result, error }: JobState): void {
  if (isWatched(order)) return;
  if (result && 'story' in result) {
    showToast('Your story is ready.', { label: 'Read', onPress: () => openStory(result.story.id) });
  } else if (error && 'code' in error && ['topic_refused', 'generation_unavailable'].includes(error.code as string)) {
    showToast(failureMessage(error, order.kind === 'deep-dive' ? 'deepDives' : 'generations'));
  }
}

/** Keeps the entitlement fresh and collects finished jobs, for as long as the app is open. */
export function usePremiumUpkeep(): void {
  useEffect(() => {
    let userId = currentUser()?.id;
    const timer = setInterval(checkIfDue, HOUR_MS / 4);
    const stops = [
      () => clearInterval(timer),
      focusManager.subscribe(catchUp),
      onlineManager.subscribe(catchUp),
      jobChanges.subscribe(tellOfUnwatched),
      billing?.watch(),
      sessionHolder.subscribe(() => {
        const user = currentUser();
        catchUp(user?.guest === false && user.id !== userId);
        userId = user?.id;
      }),
    ];
    catchUp();
    return () => stops.forEach(stop => stop?.());
  }, []);
}
