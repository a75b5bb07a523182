export { ViewSeed as default } from '../../../screens/settings/viewSeed/ViewSeed';
