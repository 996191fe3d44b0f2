import { createElement, type ComponentType } from "react";

/**
 * A component whose module is not run until it is first rendered. Unlike `lazy`, it never suspends, so nothing
 * flashes. `load` is a `require`.
 */
export const onFirstUse = <Props extends object>(load: () => ComponentType<Props>) =>
  function OnFirstUse(props: Props) {
    return createElement(load(), props);
  };
