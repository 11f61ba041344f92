import { openTextStore, type TextStore } from './textStore';

/** Text that can be fetched again. It is kept apart from the learner's records, so its faults never reach them. */
export const cacheBackend: TextStore = openTextStore('story-cache');
