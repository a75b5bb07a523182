export { ViewSeed as default } from '../../../components/ViewSeed/ViewSeed';
