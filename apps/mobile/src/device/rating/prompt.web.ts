export function showRatingPrompt(): void {
  // A browser has no store to rate the app in.
}
