import { useEffect } from 'react';

/** Creates a component that renders nothing and exposes its props while it is mounted. */
export function createStubView<Props>(viewName: string) {
  let mountedProps: Props | null = null;

  function StubView(props: Props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  return {
    StubView,
    isMounted: () => mountedProps !== null,
    getProps(): Props {
      if (mountedProps === null) {
        throw new Error(`${viewName} is not mounted`);
      }
      return mountedProps;
    },
  };
}
