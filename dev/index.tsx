import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { Appearance, TextInput } from 'react-native';
import { App } from '@/App';
import { createPreviewServices } from './createPreviewServices';
import { parsePreviewOptions } from './options';
import { MAX_PHONE_WIDTH, PhoneFrame } from './PhoneFrame';
import { emulateGridTouches } from './standIns/gridTouches';

// A bottom sheet's text input calls this React Native API on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
// The app sets the scheme of native pickers with this one, which react-native-web also lacks.
Object.assign(Appearance, { setColorScheme: noop });

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  emulateGridTouches();
  const services = createPreviewServices(parsePreviewOptions(window.location.search));
  registerRootComponent(() => <App services={services} />);
}
