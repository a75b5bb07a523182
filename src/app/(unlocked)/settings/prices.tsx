export { PriceSettings as default } from '../../../components/PriceSettings/PriceSettings';
