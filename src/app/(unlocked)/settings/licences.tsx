export { Licences as default } from '../../../components/Licences/Licences';
