export function ScannedCodeNotice(_props: { code: string }) {
  return null;
}
