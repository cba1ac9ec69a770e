export { ListEnd } from './ListEnd';
