export { SecondPinScreen as default } from '../../../screens/settings/SecondPinScreen';
