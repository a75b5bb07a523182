export { Rescan as default } from '../../../components/Rescan/Rescan';
