import '@/app/polyfills';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { reportScenarioFontScale } from './preview/fontScale';
import { PreviewFrame } from './preview/panel/PreviewFrame';
import { createPreviewServices } from './preview/previewServices';

const MIN_DESKTOP_WIDTH = 760;

const services = createPreviewServices();
reportScenarioFontScale();

// A desktop window shows the scenario panel beside a phone-sized frame, which loads this entry again.
registerRootComponent(() =>
  window.innerWidth >= MIN_DESKTOP_WIDTH ? <PreviewFrame services={services} /> : <App services={services} />,
);
