import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createPreviewServices } from './createPreviewServices';
import { parsePreviewOptions } from './options';
import { MAX_PHONE_WIDTH, PhoneFrame } from './PhoneFrame';

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const services = createPreviewServices(parsePreviewOptions(window.location.search));
  registerRootComponent(() => <App services={services} />);
}
