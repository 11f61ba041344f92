import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';

/** Renders the whole app as if a link to `path` had opened it. */
export async function renderApp(path = '/'): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`jlptreading:/${path}`);
  render(<App />);
  await act(async () => undefined);
}
