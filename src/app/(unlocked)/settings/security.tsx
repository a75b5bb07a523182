export { SecuritySettings as default } from '../../../components/SecuritySettings/SecuritySettings';
