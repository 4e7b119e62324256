// The parts built on the gesture and animation libraries, which a browser fetches after the launch.
export { ScrubArea, SheetPanel } from './parts';

export async function loadGestures() {}
