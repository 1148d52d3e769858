export function RandomPickScreen() {
  return null;
}
