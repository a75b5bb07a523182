export { WatchCode as default } from '../../../screens/settings/viewSeed/WatchCode';
