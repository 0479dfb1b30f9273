import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { deviceOn, signInOn } from './handheld';

/** Lets timers and replies run for this long. Tests of screens run on fake timers. */
export const pass = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** The whole app against a stand-in, signed in as `username` if one is given. Gives the device. */
export async function renderApp(site, username, storage) {
  const device = deviceOn(site, storage);
  if (username) {
    await signInOn(device, username);
    device.stop();
  }
  render(<App createDevice={() => device} />);
  await pass();
  await pass();
  return device;
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

/** Chooses by label in a ChoiceBox, opening it first where it is a wheel. */
export async function choose(label, option) {
  const opener = screen.queryByRole('button', { name: label, expanded: false });
  if (opener) fireEvent.press(opener);
  const pickers = screen.UNSAFE_getAllByProps({ prompt: label });
  const picker = pickers.find(({ props }) => Array.isArray(props.children));
  const { value } = picker.props.children.find(({ props }) => props.label === option).props;
  fireEvent(picker, 'valueChange', value);
  await pass();
}
