import { useEffect } from 'react';

/**
 * A `Camera` whose `permission` and `promptResult` tests can set. `preview` holds the props of the
 * mounted preview, or null.
 */
export function createFakeCamera({ permission = 'granted', promptResult = 'granted' } = {}) {
  const camera = {
    permission,
    promptResult,
    preview: null,
    getPermission: async () => camera.permission,
    requestPermission: jest.fn(async () => {
      const canPrompt = ['undetermined', 'denied'].includes(camera.permission);
      if (canPrompt) camera.permission = camera.promptResult;
      return camera.permission;
    }),
    openSettings: jest.fn(),
    Preview,
  };

  function setPreview(props) {
    camera.preview = props;
  }

  function Preview(props) {
    useEffect(() => {
      setPreview(props);
      return () => setPreview(null);
    }, [props]);
    return null;
  }

  return camera;
}
