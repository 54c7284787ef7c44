// Stands in for Fabric. It keeps the tree that React commits, and lays nothing out.

export const ROOT_TAG = 1;

const nodesByTag = new Map();
let rootChildren = [];
let dispatchEvent;

const cloneNode = ({ tag, viewName, instance, props }, children, newProps) => {
  // A native node is opaque. The proxy keeps Reanimated from serialising this one's members.
  const members = { tag, viewName, instance, children, props: { ...props, ...newProps } };
  const clone = new Proxy({}, { get: (_target, name) => members[name] });
  nodesByTag.set(tag, clone);
  return clone;
};
const ignoreCall = () => undefined;

globalThis.nativeFabricUIManager = {
  createNode: (tag, viewName, _rootTag, props, instance) =>
    cloneNode({ tag, viewName, instance }, [], props),
  cloneNodeWithNewChildren: (node, children = []) => cloneNode(node, children),
  cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
  cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (children, child) => children.push(child),
  completeRoot: (_rootTag, children) => (rootChildren = children),
  registerEventHandler: (handler) => (dispatchEvent = handler),
  findShadowNodeByTag_DEPRECATED: (tag) => nodesByTag.get(tag),

  setIsJSResponder: ignoreCall,

  dispatchCommand: ignoreCall,
  sendAccessibilityEvent: ignoreCall,
};

export const nativeDom = {
  linkRootNode: () => ({ props: {} }),
  measure: (_node, callback) => callback(0, 0, 390, 48, 0, 0),
  measureInWindow: (_node, callback) => callback(0, 0, 390, 48),
  // A list's rows are positioned absolutely. Anything else counts as the list's viewport.
  measureLayout: (node, _parent, _onFailure, callback) =>
    callback(0, 0, 390, node.props.position === "absolute" ? 64 : 844),
};

const listNodes = (nodes = rootChildren) =>
  nodes.flatMap((node) => [node, ...listNodes(node.children)]);

const getText = (node) =>
  node.viewName === "RCTRawText" ? node.props.text : node.children.map(getText).join("");

export const listTexts = () =>
  listNodes()
    .filter((node) => node.viewName === "RCTText")
    .map(getText);

/** The topmost enabled control that has the accessible name `name`. */
export const findView = (name) =>
  listNodes().findLast(
    (node) =>
      node.viewName !== "RCTText" &&
      node.props.accessible &&
      !node.props.accessibilityState?.disabled &&
      (node.props.accessibilityLabel ?? getText(node)) === name,
  );

export const tapView = (node) => dispatchEvent(node.instance, "topClick", { target: node.tag });

export const typeText = (node, text) =>
  dispatchEvent(node.instance, "topChange", { target: node.tag, text, eventCount: 1 });
