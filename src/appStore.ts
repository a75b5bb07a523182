import { followLanguage } from './followLanguage';
import { createServices } from './services/createServices';
import { createStore } from './store/createStore';

/** The one store of the process, which screens and background work share. */
export const appStore = createStore(createServices());

followLanguage(appStore);
