import './phone-frame.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';

// Skia reads the global CanvasKit when its module is evaluated, so the app is imported after it loads.
const PreviewApp = lazy(async () => {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./preview-app');
});

registerRootComponent(function Preview(): ReactElement {
  return (
    <Suspense>
      <PreviewApp />
    </Suspense>
  );
});
