import { addNativeView } from '../system/fabric';
import { isAndroid } from '../system/platform';

// When clipping is switched off, Android adds the clipped children back itself, in the midst of React's own changes.
if (isAndroid)
  addNativeView('RCTView', {
    update({ props }, oldProps) {
      if (oldProps.removeClippedSubviews && !props.removeClippedSubviews)
        console.error('Android crashed: a list stopped clipping its rows');
    },
  });
