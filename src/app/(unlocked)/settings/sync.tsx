export { SyncSettings as default } from '../../../components/SyncSettings/SyncSettings';
