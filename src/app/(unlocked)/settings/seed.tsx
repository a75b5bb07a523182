export { ViewSeed as default } from '../../../screens/settings/ViewSeed';
