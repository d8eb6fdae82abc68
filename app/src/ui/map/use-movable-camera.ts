import { useState } from 'react';

import type { MapCamera } from './map-projection';

export type MovableCamera = ReturnType<typeof useMovableCamera>;

/** `mapProps` for a `MapView` that moves on every call, also to the camera that it last had. */
export function useMovableCamera(getInitialCamera: () => MapCamera) {
  const [mapProps, setMapProps] = useState(() => ({
    camera: getInitialCamera(),
    cameraRevision: 0,
  }));

  function moveCamera(camera: MapCamera) {
    setMapProps({ camera, cameraRevision: mapProps.cameraRevision + 1 });
  }

  return { mapProps, moveCamera, resetCamera: () => moveCamera(getInitialCamera()) };
}
