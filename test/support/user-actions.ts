import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openRoute(href: Href) {
  await act(async () => router.navigate(href));
}

/** The header's back button is native, so a test cannot press it. */
export async function navigateBack() {
  await act(async () => router.back());
}
