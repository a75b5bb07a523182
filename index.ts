import 'expo-router/entry';
import { listenForLinks } from './src/services/incomingLinks/listenForLinks';

listenForLinks();
