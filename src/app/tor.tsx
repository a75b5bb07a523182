export { TorScreen as default } from '../screens/tor/TorScreen';
