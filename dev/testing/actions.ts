import {act, fireEventAsync, screen} from '@testing-library/react-native';

/** Presses the last match, which is a dialog's button if one is open. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', {name});
  await fireEventAsync.press(buttons.at(-1));
  await flushMacrotask();
}

/** Queries notify their components, and persist their data, in a later macrotask. */
export async function flushMacrotask() {
  await act(() => new Promise(resolve => setTimeout(resolve)));
}
