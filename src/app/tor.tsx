export { TorScreen as default } from '../components/TorScreen/TorScreen';
