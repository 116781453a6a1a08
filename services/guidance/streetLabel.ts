/** The name of the street to turn onto, as a bubble on the map during a trip. */
import type { Camera, Size } from '@/core/camera/camera';
import { projectFlat } from '@/core/camera/projection';
import { turnDeg } from '@/core/geo/angles';
import type { MapLabel } from '@/core/map/scene';
import type { Route } from '@/core/model/route';
import { bearingAt, lineOf, pointAt, stepStartM } from '@/core/route/line';
import { size, space } from '@/style/tokens';

/** Past the tip of the turn's arrow. */
const AFTER_ARROW_M = 40;
/** From this angle the arrow points sideways, and the bubble can stand on the corner. */
const CORNER_DEG = 60;
/** Neither map reports a bubble's width, so it is judged from the name's length. */
const LETTER_PX = 7;
const MAX_WIDTH_PX = 200;
const SIDE_BUTTONS_PX = size.control + space.m;

function labelOf(route: Route, turnIndex: number): MapLabel | undefined {
  const step = route.steps[turnIndex];
  if (!step?.street || step.maneuver === 'arrive') return undefined;
  const line = lineOf(route);
  const turnM = stepStartM(route, turnIndex);
  const inDeg = bearingAt(line, turnM, AFTER_ARROW_M, 0);
  const outDeg = bearingAt(line, turnM, 0, AFTER_ARROW_M);
  const afterM = Math.abs(turnDeg(inDeg, outDeg)) < CORNER_DEG ? AFTER_ARROW_M : 0;
  return { ...pointAt(line, turnM + afterM), id: 'street', strong: true, text: step.street };
}

/** Left out while it would lie behind the traveller, under the buttons or off the side. */
export function streetLabel(
  route: Route,
  turnIndex: number,
  camera: Camera,
  screen: Size,
): MapLabel | undefined {
  const label = labelOf(route, turnIndex);
  if (!label) return undefined;
  const { x, y } = projectFlat(label, camera, screen);
  const widthPx = Math.min(MAX_WIDTH_PX, label.text.length * LETTER_PX + space.l);
  const roomPx = screen.width / 2 - SIDE_BUTTONS_PX;
  // Seen from straight above, the road ahead can lie on any side.
  const ahead = camera.pitchDeg === 0 || y < 0;
  return ahead && Math.abs(x) + widthPx / 2 <= roomPx ? label : undefined;
}
