export { HistoryScreen as default } from '../../../components/HistoryScreen/HistoryScreen';
