import { App } from '@/app/app';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createPreviewServices } from './preview-services';

const NOTCHED_PHONE_MIN_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const services = createPreviewServices(new URLSearchParams(location.search));

/** Renders the app in the body, which phone-frame.css sizes, with the insets of a phone of that height. */
export default function PreviewApp(): ReactElement {
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, document.body.clientWidth);
  const height = Math.min(windowSize.height, document.body.clientHeight);
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
