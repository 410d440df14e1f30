import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { NativeDateTimeInput } from '@/components/NativeDateTimeInput';
import { createExpoServices } from '@/services/expo/createExpoServices';

const services = { ...createExpoServices(), DateTimeInput: NativeDateTimeInput };

registerRootComponent(() => createElement(App, { services }));
