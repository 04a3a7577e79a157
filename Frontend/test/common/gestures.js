import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets time pass under fake timers; by default, enough for a sheet to come or go. */
export const pass = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}
