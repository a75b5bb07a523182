export { Rescan as default } from '../../../screens/settings/Rescan';
