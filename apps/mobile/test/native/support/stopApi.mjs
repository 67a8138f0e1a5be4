export default function stopApi() {
  return globalThis.demoServer.stop();
}
