export { systemClock as deviceClock } from './Clock';
