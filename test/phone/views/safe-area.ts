import { addNativeView, fire } from '../system/fabric';
import { INSETS, SCREEN } from '../system/platform';

addNativeView('RNCSafeAreaProvider', {
  mount: view =>
    fire(view, 'topInsetsChange', {
      insets: INSETS,
      frame: { x: 0, y: 0, ...SCREEN },
    }),
});
