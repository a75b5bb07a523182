export { ScanScreen as default } from '../../components/ScanScreen/ScanScreen';
