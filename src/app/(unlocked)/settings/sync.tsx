export { SyncSettings as default } from '../../../screens/settings/SyncSettings';
