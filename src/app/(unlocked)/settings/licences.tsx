export { Licences as default } from '../../../screens/settings/licences/Licences';
