/** The bytes of each image are its subtitle, so that a test can tell pages apart. */
export function createFakeTierImageRenderer() {
  return {
    renderPage: jest.fn(async ({ subtitle }) => ({
      bytes: Buffer.from(subtitle),
      dataUri: 'data:image/jpeg;base64,',
    })),
  };
}
