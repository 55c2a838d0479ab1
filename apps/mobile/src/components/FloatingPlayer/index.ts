export { FloatingPlayer, useFloatingPlayerRoom } from './FloatingPlayer';
