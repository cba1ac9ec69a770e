export { Reveal } from './Reveal';
export { Scroller, ScrollerContext, type ScrollerControls } from './Scroller';
