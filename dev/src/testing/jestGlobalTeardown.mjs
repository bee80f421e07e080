export default function stopTestStack() {
  return globalThis.stopTestStack();
}
