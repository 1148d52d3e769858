export function Introduction(_props: { onFinish: () => void }) {
  return null;
}

export function IntroductionScreen() {
  return null;
}
