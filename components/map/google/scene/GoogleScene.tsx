import { memo } from 'react';

import { Connectors, Routes, TurnArrow } from './SceneLines';
import { Labels, Pins } from './SceneMarkers';
import { UserPosition } from './UserPosition';

/** The scene, as children of Google's map. Each part follows its own slice of it. */
export const GoogleScene = memo(function GoogleScene() {
  return (
    <>
      <Routes />
      <Connectors />
      <TurnArrow />
      <Pins />
      <Labels />
      <UserPosition />
    </>
  );
});
