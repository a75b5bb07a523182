interface ShadowNode {
  tag: number;
  handle: unknown;
  name: string;
  props: Record<string, unknown>;
  children: ShadowNode[];
}

type Props = ShadowNode['props'];
type EventHandler = (handle: unknown, type: string, event: object) => void;

const WINDOW = {
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  frame: { x: 0, y: 0, width: 390, height: 844 },
};

const textsOf = ({ name, props, children }: ShadowNode): string[] =>
  name === 'RCTRawText' ? [`${props.text}`] : children.flatMap(textsOf);

const nodesOf = (node: ShadowNode): ShadowNode[] => [node, ...node.children.flatMap(nodesOf)];

/** The native half of React Native's renderer. It keeps the tree, and lays nothing out. */
export class FakeFabric {
  private root: ShadowNode[] = [];
  private edits = 0;
  private dispatch: EventHandler = () => {};

  /** Every text of the last committed tree. */
  texts() {
    return this.root.flatMap(textsOf);
  }

  /** The topmost field or button of this name, as the functions that act on it. */
  find(name: string) {
    const node = this.root
      .flatMap(nodesOf)
      .filter(({ props }) => props.accessible || props.accessibilityLabel)
      .filter((found) => (found.props.accessibilityLabel ?? textsOf(found).join('')) === name)
      .pop();
    if (!node) throw new Error(`“${name}” is not among ${this.texts().join(' | ')}`);
    const send = (type: string, event = {}) =>
      this.dispatch(node.handle, type, { target: node.tag, ...event });
    const finger = { identifier: 0, target: node.tag, pageX: 0, pageY: 0, timestamp: 1 };
    return {
      send,
      type: (text: string) => send('topChange', { text, eventCount: ++this.edits }),
      press: () =>
        send('topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] }),
      release: () => send('topTouchEnd', { ...finger, touches: [], changedTouches: [finger] }),
    };
  }

  readonly manager = {
    registerEventHandler: (handler: EventHandler) => void (this.dispatch = handler),
    createNode: (tag: number, name: string, _root: number, props: Props, handle: unknown) => {
      // It draws nothing until the phone has measured it.
      if (name === 'RNCSafeAreaProvider') {
        setImmediate(() => this.dispatch(handle, 'topInsetsChange', WINDOW));
      }
      return { tag, handle, name, props: props ?? {}, children: [] };
    },
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) => ({
      ...node,
      props: { ...node.props, ...props },
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => ({ ...node, children: [] }),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent: ShadowNode, child: ShadowNode) => void parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => void set.push(child),
    completeRoot: (_root: number, set: ShadowNode[]) => void (this.root = set),
  };
}
