// What a ref to a view can ask.
import { measure, root } from '../system/fabric';

const measureFrame = (node, answer) =>
  measure(node, (x, y, width, height) => answer(x, y, width, height));

export default {
  linkRootNode: () => ({ view: root }),
  getParentNode: ({ view }) => view.parent?.fiber,
  isConnected: () => true,
  measure,
  measureInWindow: measureFrame,
  measureLayout: (node, _ancestor, _fail, answer) => measureFrame(node, answer),
  setNativeProps() {},
};
