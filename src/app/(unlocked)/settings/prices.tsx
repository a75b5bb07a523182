export { PriceSettings as default } from '../../../screens/settings/PriceSettings';
