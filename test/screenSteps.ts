import { screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

type User = RenderedApp['user'];

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(user: User, name: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
}
