export { LinksScreen as default } from '../../screens/links/LinksScreen';
