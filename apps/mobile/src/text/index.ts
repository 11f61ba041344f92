export { AidedLine } from './AidedLine';
export { AidedProse } from './AidedProse';
export { JAPANESE } from './language';
