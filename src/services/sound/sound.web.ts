// expo-audio's web player drops the promise that says why a sound did not start.
export function playSound(uri: string, onFailure: () => void): () => void {
  const audio = new Audio(uri);
  audio.play().catch((error: DOMException) => error.name !== "AbortError" && onFailure());
  return () => audio.pause();
}
