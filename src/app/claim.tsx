export { ClaimScreen as default } from '../components/ClaimScreen/ClaimScreen';
