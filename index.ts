import 'expo-router/entry';
import './src/backgroundTask';
import { listenForLinks } from './src/services/incomingLinks/listenForLinks';

listenForLinks();
