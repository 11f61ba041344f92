import { StackActions } from '@react-navigation/native';
import { navigationRef } from './RootNavigator';

/** Opens the Reader from outside any screen. It goes to the saved position by itself. */
export function openStory(storyId: string): void {
  const route = navigationRef.getCurrentRoute();
  const alreadyOpen = route?.name === 'Reader' && (route.params as { storyId: string }).storyId === storyId;
  if (!alreadyOpen) navigationRef.dispatch(StackActions.push('Reader', { storyId }));
}
