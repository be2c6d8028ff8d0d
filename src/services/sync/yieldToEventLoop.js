/** Lets a request leave, and a waiting tap run, before the work on the next page starts. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
