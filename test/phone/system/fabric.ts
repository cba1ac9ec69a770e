// The native half of React Native's renderer. It holds the views, each with exactly the props that a phone would be given.
import { setImmediate } from 'node:timers';

import { layOut } from './layout';

const DISCRETE_EVENTS = /^top(Touch|Change|Focus|Blur|Submit|RequestClose)/;
const PRIORITY = { default: 0, discrete: 1 };

function createView(name, tag, fiber) {
  const view = { name, tag, props: {}, children: [] };
  // Not enumerable, so that a failed assertion does not print the whole app.
  return Object.defineProperties(view, {
    fiber: { value: fiber },
    parent: { writable: true },
  });
}

export const root = createView('Root');
const behaviours = new Map();
let mounted = new Set();
let unmountedTree;
let handleEvent;
let priority = PRIORITY.default;

/** Says what views of this name do by themselves: `{ mount, update, unmount, commands }`, each given the view. */
export function addNativeView(name, behaviour) {
  behaviours.set(name, behaviour);
}

/** Sends an event, such as `topLoad`, from a view to JavaScript. */
export function fire(view, event, details = {}) {
  if (!mounted.has(view)) return;
  if (DISCRETE_EVENTS.test(event)) priority = PRIORITY.discrete;
  try {
    handleEvent(view.fiber, event, { target: view.tag, ...details });
  } finally {
    priority = PRIORITY.default;
  }
}

/** Brings the views in line with React's latest tree, a moment later, as the phone's main thread does. */
function mount() {
  if (!unmountedTree) return;
  const before = mounted;
  const changed = [];
  mounted = new Set();
  (function adopt(parent, nodes) {
    parent.children = nodes.map(({ view, props, children }) => {
      if (view.props !== props) changed.push([view, view.props]);
      mounted.add(Object.assign(view, { parent, props }));
      adopt(view, children);
      return view;
    });
  })(root, unmountedTree);
  unmountedTree = undefined;

  for (const view of before)
    if (!mounted.has(view)) behaviours.get(view.name)?.unmount?.(view);
  for (const [view, oldProps] of changed) {
    if (!before.has(view)) behaviours.get(view.name)?.mount?.(view);
    behaviours.get(view.name)?.update?.(view, oldProps);
  }
  for (const view of layOut(root))
    if (view.props.onLayout) fire(view, 'topLayout', { layout: view.frame });
}

/** React sends only the props that changed, and null for one that has gone. */
function withProps(node, changes) {
  const entries = Object.entries({ ...node.props, ...changes });
  const props = Object.fromEntries(
    entries.filter(([, value]) => value !== null),
  );
  return { ...node, props };
}

export function measure({ view }, answer) {
  const { x = 0, y = 0, width = 0, height = 0 } = view.frame ?? {};
  answer(x, y, width, height, 0, 0);
}

export const nativeFabricUIManager = {
  createNode: (tag, name, _rootTag, props, fiber) =>
    withProps({ view: createView(name, tag, fiber), children: [] }, props),
  cloneNodeWithNewProps: withProps,
  cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
  cloneNodeWithNewChildrenAndProps: (node, changes) =>
    withProps({ ...node, children: [] }, changes),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot(_rootTag, nodes) {
    unmountedTree = nodes;
    setImmediate(mount);
  },

  dispatchCommand: ({ view }, command, args) =>
    setImmediate(() => {
      mount();
      if (mounted.has(view))
        behaviours.get(view.name)?.commands?.[command]?.(view, ...args);
    }),
  measure,
  registerEventHandler: handler => (handleEvent = handler),
  unstable_DiscreteEventPriority: PRIORITY.discrete,
  unstable_getCurrentEventPriority: () => priority,
  configureNextLayoutAnimation() {},
  findShadowNodeByTag_DEPRECATED() {},
  sendAccessibilityEvent() {},
  setIsJSResponder() {},
};
