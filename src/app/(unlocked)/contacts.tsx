export { Contacts as default } from '../../components/Contacts/Contacts';
