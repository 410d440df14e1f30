import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { Notice, SelectField, showToast, TextField } from '@/components/ui';

afterEach(() => jest.restoreAllMocks());

test('a toast moves to the top while Android’s keyboard covers the bottom', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const show = jest.spyOn(Toast, 'show');

  await act(async () => showToast({ message: 'Saved' }));

  expect(show).toHaveBeenCalledWith(expect.objectContaining({ position: 'top' }));
});

test('a screen reader speaks a field’s error with its label', async () => {
  await render(<TextField label="Name" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Name: Enter a name.');
});

test('a screen reader speaks a failed save', async () => {
  await render(<Notice tone="danger" message="This wasn’t saved." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This wasn’t saved.');
});

test('VoiceOver gets each option of a dropdown as a radio button', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const onChange = jest.fn();
  await render(
    <SelectField label="Competition" options={[{ value: 'cup', label: 'Cup' }]} value={null} onChange={onChange} />,
  );

  await userEvent.press(await screen.findByRole('radio', { name: 'Cup' }));

  expect(onChange).toHaveBeenCalledWith('cup');
});
