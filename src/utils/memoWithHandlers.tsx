import { type FunctionComponent, memo, useInsertionEffect, useState } from 'react';

type Props = Record<string, unknown>;
type Handler = (...values: unknown[]) => unknown;

/** Stand-ins for a component's handlers, which keep their identity and call the latest. */
class Handlers {
  private readonly standIns = new Map<string, Handler>();

  constructor(private latest: Props) {}

  follow(props: Props) {
    this.latest = props;
  }

  steady(props: Props): Props {
    const steady = { ...props };
    for (const name in props) {
      if (typeof props[name] !== 'function' || !/^(on[A-Z]|ref$)/.test(name)) continue;
      if (!this.standIns.has(name)) {
        this.standIns.set(name, (...values) =>
          (this.latest[name] as Handler | undefined)?.(...values),
        );
      }
      steady[name] = this.standIns.get(name);
    }
    return steady;
  }
}

/**
 * `memo` for a control whose owner writes its handlers inline. A form renders whole at each key, and
 * on Hermes it fits a frame only if the controls that have not changed are skipped.
 */
export function memoWithHandlers<Control extends (props: never) => unknown>(control: Control) {
  const Memoised = memo(control as unknown as FunctionComponent<Props>);
  return function WithSteadyHandlers(props: Props) {
    const [handlers] = useState(() => new Handlers(props));
    useInsertionEffect(() => handlers.follow(props));
    return <Memoised {...handlers.steady(props)} />;
  } as unknown as Control;
}
