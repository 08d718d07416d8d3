import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import { createPreview } from './createPreview';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';
import { Shell } from './Shell';

const WIDE_WINDOW_WIDTH = 800;

const params = new URLSearchParams(location.search);
const root = createRoot(document.querySelector('#root') as HTMLElement);

// The shell embeds this page with `?phone`, so that the app's window has the size of a phone.
if (params.has('phone') || innerWidth < WIDE_WINDOW_WIDTH) {
  // A browser always reports 1. This selects the large-text layouts for the screenshots.
  Dimensions.get('window').fontScale = Number(params.get('fontScale') ?? 1);
  window.preview = createPreview(params);
  root.render(
    <App
      services={window.preview.services}
      InsetsProvider={params.has('phone') ? PhoneInsetsProvider : undefined}
    />,
  );
} else {
  root.render(<Shell params={params} />);
}
