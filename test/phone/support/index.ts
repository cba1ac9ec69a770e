export * from '../system/disk';
export { addNativeView, fire } from '../system/fabric';
export * from '../system/keyboard';
export { setAppState } from '../system/life-cycle';
export { emit, nativeModule } from '../system/modules';
export {
  changeConnection,
  goOffline,
  goOnline,
  intercept,
  requests,
} from '../system/network';
export { isAndroid } from '../system/platform';
export { focusedField } from '../views/text-input';
export * from './actions';
export * from './app';
export * from './screen';
export * from './server';
export { allowWarning } from './warnings';
