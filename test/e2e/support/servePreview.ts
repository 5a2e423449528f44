/** Playwright's web server. */
import { startPreviewServer } from './previewServer';

startPreviewServer();
