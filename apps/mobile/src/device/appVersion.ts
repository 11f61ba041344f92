import DeviceInfo from 'react-native-device-info';

export function appVersion(): string {
  return `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`;
}

export function deviceDescription(): string {
  return `${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
}
