export { LinksScreen as default } from '../../components/LinksScreen/LinksScreen';
