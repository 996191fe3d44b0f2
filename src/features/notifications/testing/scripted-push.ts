/** A PushService whose taps come from the test. One made before anybody listens waits, as on a cold start. */
export function scriptedPush() {
  let listener: ((postId: number) => void) | undefined;
  const waiting: number[] = [];
  return {
    register: jest.fn(async () => true),
    setEnabled: jest.fn(),
    onOpen(added: (postId: number) => void) {
      listener = added;
      waiting.splice(0).forEach((postId) => added(postId));
      return () => (listener = undefined);
    },
    tap: (postId: number) => (listener ? listener(postId) : waiting.push(postId)),
  };
}
