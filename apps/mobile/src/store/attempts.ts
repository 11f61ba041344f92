import { quizAttemptSchema } from '@core/records';
import { Collection } from './collection';

export const attempts = new Collection('attempt', quizAttemptSchema);
