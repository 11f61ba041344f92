import { version } from '../../package.json';

export function appVersion(): string {
  return version;
}

export function deviceDescription(): string {
  return 'Web browser';
}
