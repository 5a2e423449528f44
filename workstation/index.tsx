import '@/app/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './App';

// expo-video drops the promise of HTMLMediaElement.play(), which rejects when a pause comes before playback starts.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && event.reason.name === 'AbortError') event.preventDefault();
});

registerRootComponent(App);
